import { useSearch } from '../../hooks/useSearch';
import { usePeopleInfiniteQuery } from '../../services/people.service';
import { ask } from '../ui/dialogs';
import PeopleFound from './PeopleFound';

function PersonSearch({ filter, onChoose }) {
    const { q, box } = useSearch();
    return <PeopleFound box={box} query={usePeopleInfiniteQuery({ ...filter, q })} onChoose={onChoose} />;
}

/** Asks for a person. Resolves to them, or to undefined. `filter` takes the query of `GET /people`. */
export const choosePerson = (title, filter) =>
    ask(title, (answer) => <PersonSearch filter={filter} onChoose={answer} />);
