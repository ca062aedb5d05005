import { useSearch } from '../../hooks/useSearch';
import { usePeopleInfiniteQuery } from '../../services/people.service';
import SearchBox from '../common/SearchBox';
import Text from '../common/Text';
import Card from '../ui/Card';
import { ask } from '../ui/dialogs';
import Loaded from '../ui/Loaded';
import PersonRow from './PersonRow';

function PersonSearch({ filter, onChoose }) {
    const { q, box } = useSearch();
    return (
        <>
            <SearchBox label="Search by name or number" autoFocus {...box} />
            <Loaded query={usePeopleInfiniteQuery({ ...filter, q })}>
                {({ pages: [{ items, nextCursor }] }) => (
                    <>
                        <Card flush>
                            {items.map((person) => (
                                <PersonRow key={person.id} person={person} onPress={() => onChoose(person)} />
                            ))}
                        </Card>
                        {items.length === 0 && (
                            <Text color="secondary" center>
                                No one matches.
                            </Text>
                        )}
                        {nextCursor && (
                            <Text color="secondary" center>
                                Type a name to see others.
                            </Text>
                        )}
                    </>
                )}
            </Loaded>
        </>
    );
}

/** For HR: asks for a person. Resolves to them, or to undefined. `filter` takes the query of `GET /people`. */
export const choosePerson = (title, filter) =>
    ask(title, (answer) => <PersonSearch filter={filter} onChoose={answer} />);
