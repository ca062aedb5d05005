import { t } from '../../i18n';
import SearchBox from '../common/SearchBox';
import Text from '../common/Text';
import Card from '../ui/Card';
import Loaded from '../ui/Loaded';
import PersonRow from './PersonRow';

function FirstPage({ items, nextCursor, onChoose }) {
    const note = nextCursor ? t('Type a name to see others.') : !items.length && t('No one matches.');
    return (
        <>
            <Card flush>
                {items.map((person) => (
                    <PersonRow
                        key={person.id}
                        person={person}
                        onPress={onChoose && (() => onChoose(person))}
                    />
                ))}
            </Card>
            {note && (
                <Text color="secondary" center>
                    {note}
                </Text>
            )}
        </>
    );
}

/** A search box above the first page of people that a query finds. */
const PeopleFound = ({ box, query, onChoose }) => (
    <>
        <SearchBox label={t('Search by name or number')} autoFocus={Boolean(onChoose)} {...box} />
        <Loaded query={query}>
            {(data) => <FirstPage {...(data.pages?.[0] ?? data)} onChoose={onChoose} />}
        </Loaded>
    </>
);

export default PeopleFound;
