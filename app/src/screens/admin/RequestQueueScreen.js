import { useEffect, useState } from 'react';
import { isDecision } from '../../../../rules/requests';
import RoundButton from '../../components/common/RoundButton';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import QueueFilters from '../../components/requests/QueueFilters';
import RequestCard from '../../components/requests/RequestCard';
import PagedList from '../../components/ui/PagedList';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import { useSearch } from '../../hooks/useSearch';
import { useSession } from '../../hooks/useSession';
import { useRequestQueueInfiniteQuery } from '../../services/requests.service';

const VIEWS = [
    { value: 'waiting', label: 'Waiting on HR' },
    { value: 'mine', label: 'Mine' },
    { value: 'all', label: 'All' },
];

const renderRequest = ({ item }) => <RequestCard withPeople request={item} />;

const queryOf = (view, { status, ...filters }, employeeId) => ({
    ...filters,
    // "Approved" and "Rejected" also find what has since been marked done.
    ...(isDecision(status) ? { outcome: status } : { status }),
    ...{ waiting: { waitingOnHr: true }, mine: { assigneeId: employeeId } }[view],
});

/** Its search and filters are its params, so that a reload or a shared address keeps them. */
function RequestQueueScreen({ navigation, route: { params = {} } }) {
    const { employee } = useSession();
    const { q, box } = useSearch(params.q);
    useEffect(() => navigation.setParams({ q }), [navigation, q]);
    const { status, type, departmentId } = params;
    const filters = { status, type, departmentId };
    const filterCount = Object.values(filters).filter(Boolean).length;
    // Someone who looks for a person or a status means the whole history, unless they have chosen a view.
    const { view = q || status ? 'all' : 'waiting' } = params;
    const [isFiltering, setFiltering] = useState(false);
    const header = (
        <>
            <Stack row gap="sm">
                <Stack fill>
                    <SearchBox label="Search by person or title" {...box} />
                </Stack>
                <RoundButton
                    icon="sliders-h"
                    label={filterCount > 0 ? `Filters, ${filterCount} set` : 'Filters'}
                    count={filterCount}
                    aria-expanded={isFiltering}
                    onPress={() => setFiltering(!isFiltering)}
                />
            </Stack>
            {isFiltering && <QueueFilters filters={filters} onChange={navigation.setParams} />}
            <Pills
                label="View"
                options={VIEWS}
                value={view}
                onChange={(chosen) => navigation.setParams({ view: chosen })}
            />
        </>
    );
    const hint =
        view === 'all' ? 'Nothing matches this search and these filters.' : 'Choose All to see the rest.';
    return (
        <Screen title="Request queue">
            <PagedList
                query={useRequestQueueInfiniteQuery(queryOf(view, { ...filters, q }, employee.id))}
                header={header}
                renderItem={renderRequest}
                empty={{ icon: 'check-double', tone: 'success', title: 'No requests here', hint }}
            />
        </Screen>
    );
}

export default RequestQueueScreen;
