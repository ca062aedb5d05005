import { BOARD_STANDINGS } from '../../../../rules/urgent';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import ArchiveButton from '../../components/documents/ArchiveButton';
import DataList from '../../components/list/DataList';
import { choiceFilter, unitFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { useLiveOptions } from '../../components/reach/useLiveReach';
import { confirm } from '../../components/ui/dialogs';
import MetricTile from '../../components/ui/MetricTile';
import Screen from '../../components/ui/Screen';
import AllClearButton from '../../components/urgent/AllClearButton';
import BoardCard from '../../components/urgent/BoardCard';
import { BOARD_LOOKS, boardColumns } from '../../components/urgent/boardColumns';
import { AllClearStrip } from '../../components/urgent/UrgentBar';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { usePostQuery } from '../../services/feed.service';
import { urgentUrl, useMarkSafeMutation, useRollCallInfiniteQuery } from '../../services/urgent.service';
import { report } from '../../utils/toast';

function useMarking(id) {
    const [markSafe] = useMarkSafeMutation();
    return async (people) => {
        const title =
            people.length === 1
                ? t('Mark {name} safe?', { name: people[0].fullName })
                : t('Mark {count, plural, one {# person} other {# people}} safe?', { count: people.length });
        const question = { title, message: t('Only if you know it for certain.'), action: t('Mark safe') };
        return (
            (await confirm(question)) && report(markSafe({ id, employeeIds: people.map((one) => one.id) }))
        );
    };
}

/** The live board of a roll call. */
function RollCallScreen({ route: { params } }) {
    const { id } = params;
    const { timeZone } = useSession().employee.company;
    const standings = BOARD_STANDINGS.map((value) => ({ value, label: BOARD_LOOKS[value].label }));
    const list = useList({
        filters: [choiceFilter('standing', t('Status'), standings), unitFilter('site', 'announce')],
    });
    useChannel('reach');
    const post = usePostQuery(id).currentData;
    const query = useRollCallInfiniteQuery({ ...list.params, id }, useLiveOptions());
    const counts = query.currentData?.pages[0].counts;
    const mark = useMarking(id);
    const { siteId, standing: shown } = list.filter;

    const header = post && (
        <>
            <Stack row wrap gap="sm" style={{ justifyContent: 'space-between' }}>
                <Text variant="title">{post.title ?? t('Urgent notice')}</Text>
                <Stack row wrap gap="sm">
                    <ArchiveButton
                        small
                        icon="print"
                        title={t('List to print')}
                        url={urgentUrl(id, 'roll-call/list')}
                        params={{ siteId }}
                    />
                    {!post.allClearAt && <AllClearButton post={post} />}
                </Stack>
            </Stack>
            {Boolean(post.allClearAt) && <AllClearStrip post={post} />}
            <Stack row gap="sm">
                {BOARD_STANDINGS.map((standing) => {
                    const { label, ...look } = BOARD_LOOKS[standing];
                    const onPress = () =>
                        list.change({ standing: standing === shown ? undefined : standing });
                    return (
                        <MetricTile
                            key={standing}
                            {...look}
                            caption={label}
                            value={counts?.[standing]}
                            onPress={onPress}
                        />
                    );
                })}
            </Stack>
        </>
    );
    return (
        <Screen title={t('Roll call')}>
            <DataList
                {...{ list, query, header }}
                label={t('People')}
                search={t('Search by name or number')}
                columns={boardColumns(timeZone)}
                card={(person) => <BoardCard {...{ person, timeZone }} onMarkSafe={() => mark([person])} />}
                actions={() => [{ title: t('Mark safe'), run: mark }]}
                empty={{ icon: 'users', title: t('No one here') }}
            />
        </Screen>
    );
}

export default RollCallScreen;
