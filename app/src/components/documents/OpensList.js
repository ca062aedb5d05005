import { useSession } from '../../hooks/useSession';
import { t, worded } from '../../i18n';
import { useOpensInfiniteQuery } from '../../services/opens.service';
import { factsLabel, momentLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import { ask } from '../ui/dialogs';
import Loaded from '../ui/Loaded';
import MenuRow from '../ui/MenuRow';
import Tag from '../ui/Tag';

const WAYS = worded(() => ({
    archive: { icon: 'file-archive', label: t('In a ZIP') },
    offline: { icon: 'wifi', label: t('Offline') },
}));

function OpenRow({ open: { opener, openedAt, via } }) {
    const { employee } = useSession();
    return (
        <MenuRow
            leading={<Avatar person={opener} size={36} />}
            title={opener.id === employee.id ? t('{name} (you)', { name: opener.fullName }) : opener.fullName}
            hint={factsLabel([momentLabel(openedAt), opener.departmentName])}
            trailing={WAYS[via] && <Tag {...WAYS[via]} />}
        />
    );
}

/** Every access to a file, from a route such as `/documents/:id/opens`. */
function OpensList({ url }) {
    const query = useOpensInfiniteQuery(url, { refetchOnMountOrArgChange: true });
    const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
    function renderPages({ pages }) {
        const opens = pages.flatMap(({ items }) => items);
        if (opens.length === 0) return <Text color="secondary">{t('No one has opened it.')}</Text>;
        return (
            <>
                <Card flush>
                    {opens.map((open) => (
                        <OpenRow key={open.id} open={open} />
                    ))}
                </Card>
                {hasNextPage && (
                    <ActionButton
                        kind="plain"
                        small
                        title={t('Show earlier')}
                        busy={isFetchingNextPage}
                        onPress={fetchNextPage}
                    />
                )}
            </>
        );
    }
    return <Loaded query={query}>{renderPages}</Loaded>;
}

/** The same list in a sheet. */
export const showOpens = (url, title = t('Who opened this')) => ask(title, () => <OpensList url={url} />);

export default OpensList;
