import { isClosed, isDecision } from '../../../../rules/requests';
import DataList from '../../components/list/DataList';
import { choiceFilter, unitFilter } from '../../components/list/filters';
import { useList } from '../../components/list/useList';
import { REQUEST_STATUS_LOOKS, REQUEST_TYPE_LOOKS } from '../../components/requests/looks';
import { queueColumns } from '../../components/requests/queueColumns';
import RequestCard from '../../components/requests/RequestCard';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { optionsOf } from '../../config/labels';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useChangeRequestsMutation, useRequestQueueInfiniteQuery } from '../../services/requests.service';
import { toastSuccess } from '../../utils/toast';

const views = () => [
    { value: 'waiting', label: t('Waiting on HR') },
    { value: 'mine', label: t('Mine') },
    { value: 'all', label: t('All') },
];

const filters = () => [
    choiceFilter('status', t('Status'), optionsOf(REQUEST_STATUS_LOOKS)),
    choiceFilter('type', t('Type'), optionsOf(REQUEST_TYPE_LOOKS)),
    unitFilter('department', 'requests'),
];

const queryOf = (view, { status, ...params }, employeeId) => ({
    ...params,
    // "Approved" and "Rejected" also find what has since been marked done.
    ...(isDecision(status) ? { outcome: status } : { status }),
    ...{ waiting: { waitingOnHr: true }, mine: { assigneeId: employeeId } }[view],
});

/** Each button acts on those of the selected requests that it can, and says how many they are. */
function useBulkActions(employeeId) {
    const [changeRequests, { isLoading }] = useChangeRequestsMutation();
    const action = (requests, titleOf, changes) =>
        requests.length > 0 && {
            title: titleOf(requests.length),
            busy: isLoading,
            async run() {
                await changeRequests({ requests, changes }).unwrap();
                toastSuccess(t('Saved'));
                return true;
            },
        };
    return (selected) => [
        action(
            selected.filter(
                ({ can, status, assigneeId }) => can.assign && !isClosed(status) && assigneeId !== employeeId,
            ),
            (count) => t('Assign {count, number} to me', { count }),
            { assigneeId: employeeId },
        ),
        action(
            selected.filter(({ can }) => can.giveStatus.includes('done')),
            (count) => t('Mark {count, number} as done', { count }),
            { status: 'done' },
        ),
    ];
}

function RequestQueueScreen({ navigation, route: { params = {} } }) {
    const { employee } = useSession();
    const list = useList({ sort: '-sent', filters: filters() });
    // Someone who looks for a person or a status means the whole history, unless they have chosen a view.
    const { view = list.params.q || params.status ? 'all' : 'waiting' } = params;
    const hint =
        view === 'all'
            ? t('Nothing matches this search and these filters.')
            : t('Choose All to see the rest.');
    return (
        <Screen title={t('Request queue')}>
            <DataList
                list={list}
                query={useRequestQueueInfiniteQuery(queryOf(view, list.params, employee.id))}
                label={t('Request queue')}
                search={t('Search by person or title')}
                header={
                    <Pills
                        label={t('Show')}
                        options={views()}
                        value={view}
                        onChange={(chosen) => list.change({ view: chosen })}
                    />
                }
                columns={queueColumns()}
                card={(request) => <RequestCard withPeople request={request} />}
                actions={useBulkActions(employee.id)}
                onOpen={({ id }) => navigation.navigate('Request', { id })}
                empty={{ icon: 'check-double', tone: 'success', title: t('No requests here'), hint }}
            />
        </Screen>
    );
}

export default RequestQueueScreen;
