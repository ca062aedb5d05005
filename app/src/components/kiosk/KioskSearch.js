import { MINUTE } from '../../../../rules/days';
import { useSearch } from '../../hooks/useSearch';
import { t, worded } from '../../i18n';
import { useKioskSearchQuery } from '../../services/kiosk.service';
import SearchBox from '../common/SearchBox';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import BlankSlate from '../ui/BlankSlate';
import Card from '../ui/Card';
import Loaded from '../ui/Loaded';
import MenuRow from '../ui/MenuRow';

const WELCOME = worded(() => ({
    icon: 'camera',
    title: t('Take your staff photo'),
    hint: t('Type your name or employee number to begin.'),
}));
const NO_MATCH = worded(() => ({
    icon: 'search',
    title: t('No one matches'),
    hint: t('Check the spelling, or ask HR.'),
}));

function KioskSearch({ onType, onChoose }) {
    const { q, box } = useSearch();
    // Asking while idle is how a kiosk learns that it was revoked.
    const query = useKioskSearchQuery({ q }, { pollingInterval: MINUTE });
    const renderMatches = ({ items, nextCursor }) =>
        items.length === 0 ? (
            <BlankSlate {...(q ? NO_MATCH : WELCOME)} />
        ) : (
            <>
                <Card flush>
                    {items.map((person) => (
                        <MenuRow
                            key={person.id}
                            leading={<Avatar person={person} size={56} />}
                            title={person.fullName}
                            hint={person.employeeNumber}
                            onPress={() => onChoose(person)}
                        />
                    ))}
                </Card>
                {nextCursor && (
                    <Text color="secondary" center>
                        {t('Type more to see others.')}
                    </Text>
                )}
            </>
        );
    return (
        <>
            <SearchBox label={t('Name or employee number')} autoComplete="off" onChange={onType} {...box} />
            <Loaded query={query}>{renderMatches}</Loaded>
        </>
    );
}

export default KioskSearch;
