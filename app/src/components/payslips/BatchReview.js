import { useState } from 'react';
import { ENTRY_GROUPS, UNDECIDED } from '../../../../rules/batches';
import { useSearch } from '../../hooks/useSearch';
import { usePayslipBatchGroupInfiniteQuery } from '../../services/payslipBatches.service';
import ActionButton from '../common/ActionButton';
import SearchBox from '../common/SearchBox';
import Stack from '../common/Stack';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import MenuRow from '../ui/MenuRow';
import PagedList from '../ui/PagedList';
import Pills from '../ui/Pills';
import Tag from '../ui/Tag';
import AmountNotes from './AmountNotes';
import BatchCard from './BatchCard';
import { countIn } from './looks';
import SettledCard from './SettledCard';
import { hasSuggestion, useEntryActions } from './useEntryActions';
import WaitingCard from './WaitingCard';

const SEARCH_FROM = 10;

// What needs a decision comes first.
const GROUPS = [
    { value: 'held', label: 'Held' },
    { value: 'conflicts', label: 'Conflicts' },
    { value: 'unmatched', label: 'Unmatched' },
    { value: 'saved', label: 'Saved', draftLabel: 'Ready' },
    { value: 'missing', label: 'Got none' },
    { value: 'closed', label: 'Closed' },
];

const groupsOf = (batch) =>
    GROUPS.map(({ value, label, draftLabel = label }) => ({
        value,
        label: batch.state === 'draft' ? draftLabel : label,
        count: value === 'missing' ? batch.missingCount : countIn(batch, ENTRY_GROUPS[value]),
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

function ForAll({ group, entries, actions }) {
    const button = (title, onPress) => <ActionButton small kind="tinted" title={title} onPress={onPress} />;
    if (group === 'conflicts' && entries.length > 1) {
        return (
            <Stack row wrap gap="sm">
                {button('Replace all', actions.replaceAll)}
                {button('Keep both for all', actions.keepAll)}
            </Stack>
        );
    }
    const canAssign = ['held', 'unmatched'].includes(group) && entries.filter(hasSuggestion).length > 1;
    return canAssign && button('Assign all by their text', () => actions.acceptAllOwners(group));
}

/** A batch's files, one group at a time. When a group is used up, the next one shows. */
function BatchReview({ batch }) {
    const actions = useEntryActions(batch);
    const { q, box } = useSearch();
    const [chosen, setChosen] = useState();
    const groups = groupsOf(batch);
    const { value: group, count } = groups.find(({ value }) => value === chosen) ?? groups[0];
    const canSearch = group === 'saved' && count > SEARCH_FROM;
    const query = usePayslipBatchGroupInfiniteQuery({ id: batch.id, group, q: canSearch ? q : undefined });

    function renderItem({ item }) {
        if (group === 'missing') return <MissingCard person={item} />;
        if (UNDECIDED.includes(item.state)) return <WaitingCard entry={item} actions={actions} />;
        return <SettledCard entry={item} currency={batch.currency} actions={actions} />;
    }
    const header = (
        <>
            <BatchCard batch={batch} />
            {groups.length > 1 && <Pills label="Files" options={groups} value={group} onChange={setChosen} />}
            {group === 'saved' && <AmountNotes batch={batch} />}
            {canSearch && <SearchBox label="Search by name or number" {...box} />}
            <ForAll group={group} entries={query.currentData?.pages[0].items ?? []} actions={actions} />
        </>
    );
    return (
        <PagedList
            query={query}
            header={header}
            renderItem={renderItem}
            keyExtractor={({ position, employeeId }) => String(position ?? employeeId)}
            empty={{ icon: 'file-invoice-dollar', title: q ? 'No one matches' : 'No payslips here' }}
        />
    );
}

export default BatchReview;
