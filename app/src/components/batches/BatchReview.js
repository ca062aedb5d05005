import { useState } from 'react';
import { ENTRY_GROUPS, UNDECIDED, UNPUBLISHED } from '../../../../rules/batches';
import { useSearch } from '../../hooks/useSearch';
import { batchUrl, useBatchGroupInfiniteQuery } from '../../services/batches.service';
import SearchBox from '../common/SearchBox';
import { useAmountActions } from '../payslips/useAmountActions';
import WaitingAmountCard from '../payslips/WaitingAmountCard';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';
import PagedList from '../ui/PagedList';
import Pills from '../ui/Pills';
import Tag from '../ui/Tag';
import BatchCard from './BatchCard';
import GroupTools from './GroupTools';
import { countIn } from './looks';
import SettledCard from './SettledCard';
import { useBatchKind } from './useBatchKind';
import { useEntryActions } from './useEntryActions';
import WaitingCard from './WaitingCard';

const SEARCH_FROM = 10;

// What needs a decision comes first.
const GROUPS = [
    { value: 'held', label: 'Held' },
    { value: 'conflicts', label: 'Conflicts' },
    { value: 'unmatched', label: 'Unmatched' },
    { value: 'amounts', label: 'Amounts', figure: 'waitingAmountCount' },
    { value: 'saved', label: 'Saved', draftLabel: 'Ready' },
    { value: 'missing', label: 'Got none', figure: 'missingCount' },
    { value: 'closed', label: 'Closed' },
];

const groupsOf = (batch) =>
    GROUPS.map(({ value, label, draftLabel = label, figure }) => ({
        value,
        label: UNPUBLISHED.includes(batch.state) ? draftLabel : label,
        count: figure ? batch[figure] : countIn(batch, ENTRY_GROUPS[value]),
    })).filter(({ value, count }) =>
        batch.state === 'recalled' ? value === 'closed' : count > 0 || value === 'saved',
    );

const MissingCard = ({ person: { employeeId, name, employeeNumber, status } }) => (
    <Card flush>
        <MenuRow
            leading={<Avatar person={{ id: employeeId, fullName: name }} />}
            title={name}
            hint={`No. ${employeeNumber}`}
            trailing={status === 'invited' && <Tag label="Invited" />}
        />
    </Card>
);

/** A batch's files, one group at a time. When a group is used up, the next one shows. */
function BatchReview({ batch }) {
    const kind = useBatchKind();
    const actions = useEntryActions(batch);
    const amounts = useAmountActions(batch);
    const { q, box } = useSearch();
    const [chosen, setChosen] = useState();
    const groups = groupsOf(batch);
    const { value: group, count } = groups.find(({ value }) => value === chosen) ?? groups[0];
    const canSearch = group === 'saved' && count > SEARCH_FROM;
    const query = useBatchGroupInfiniteQuery({
        url: batchUrl(kind, batch),
        group,
        q: canSearch ? q : undefined,
    });

    function renderItem({ item }) {
        if (group === 'missing') return <MissingCard person={item} />;
        if (group === 'amounts')
            return <WaitingAmountCard entry={item} currency={batch.currency} amounts={amounts} />;
        if (UNDECIDED.includes(item.state)) return <WaitingCard entry={item} actions={actions} />;
        return <SettledCard entry={item} currency={batch.currency} actions={actions} amounts={amounts} />;
    }
    const header = (
        <>
            <BatchCard batch={batch} />
            {groups.length > 1 && <Pills label="Files" options={groups} value={group} onChange={setChosen} />}
            <GroupTools
                batch={batch}
                group={group}
                entries={query.currentData?.pages[0].items ?? []}
                actions={actions}
                amounts={amounts}
            />
            {canSearch && <SearchBox label="Search by name or number" {...box} />}
        </>
    );
    return (
        <PagedList
            query={query}
            header={header}
            renderItem={renderItem}
            keyExtractor={({ position, employeeId }) => String(position ?? employeeId)}
            empty={{ icon: kind.icon, title: q ? 'No one matches' : kind.words.none }}
        />
    );
}

export default BatchReview;
