import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENTRY_GROUPS, UNDECIDED, UNPUBLISHED } from '../../../../rules/batches';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { batchUrl, useBatchGroupInfiniteQuery } from '../../services/batches.service';
import DataList from '../list/DataList';
import { useList } from '../list/useList';
import { useAmountActions } from '../payslips/useAmountActions';
import WaitingAmountCard from '../payslips/WaitingAmountCard';
import { useRows } from '../ui/PagedList';
import Pills from '../ui/Pills';
import BatchCard from './BatchCard';
import { entryColumns } from './entryColumns';
import EntryPane from './EntryPane';
import GroupTools from './GroupTools';
import { countIn } from './looks';
import SettledCard from './SettledCard';
import { useBatchKind } from './useBatchKind';
import { useEntryActions } from './useEntryActions';
import WaitingCard from './WaitingCard';

const SEARCH_FROM = 10;

/** What needs a decision comes first. */
const groupsOf = (batch) =>
    [
        { value: 'held', label: t('Held') },
        { value: 'conflicts', label: t('Conflicts') },
        { value: 'unmatched', label: t('Unmatched') },
        { value: 'amounts', label: t('Amounts'), count: batch.waitingAmountCount ?? 0 },
        { value: 'saved', label: UNPUBLISHED.includes(batch.state) ? t('Ready') : t('Saved') },
        { value: 'missing', label: t('Got none'), count: batch.missingCount },
        { value: 'closed', label: t('Closed') },
    ]
        .map((group) => ({ ...group, count: group.count ?? countIn(batch, ENTRY_GROUPS[group.value]) }))
        .filter(({ value, count }) =>
            batch.state === 'recalled' ? value === 'closed' : count > 0 || value === 'saved',
        );

function bulkActionsOf(group, { replace, keepBoth, acceptOwners, discard }) {
    const own =
        group === 'conflicts'
            ? [
                  { title: t('Replace'), run: replace },
                  { title: t('Keep both'), run: keepBoth },
              ]
            : [{ title: t('Assign by their text'), run: acceptOwners }];
    return () => [...own, { title: t('Discard'), tone: 'error', run: discard }];
}

/** A batch's files, one group at a time. When a group is used up, the next one shows. */
function BatchReview({ batch, chosen }) {
    const kind = useBatchKind();
    const isWide = useIsWide();
    const actions = useEntryActions(batch);
    const amounts = useAmountActions(batch);
    const list = useList({ sort: 'position' });
    const [currentId, setCurrentId] = useState();
    const groups = groupsOf(batch);
    const { value: group, count } = groups.find(({ value }) => value === chosen) ?? groups[0];
    const hasFiles = group !== 'missing';
    const canSearch = hasFiles && count > SEARCH_FROM;
    const q = canSearch ? list.params.q : undefined;
    const params = { ...list.params, q, group };
    const query = useBatchGroupInfiniteQuery({ ...params, url: batchUrl(kind, batch) });
    const loaded = useRows(query);
    const rows = useMemo(
        () => loaded.map((row) => ({ ...row, id: String(row.position ?? row.employeeId) })),
        [loaded],
    );
    const isUndecided = UNDECIDED.includes(ENTRY_GROUPS[group]?.[0]);
    const current =
        rows.find(({ id }) => id === currentId) ?? (isUndecided || group === 'amounts' ? rows[0] : undefined);

    function cardOf(entry) {
        const { currency } = batch;
        if (group === 'amounts') return <WaitingAmountCard {...{ entry, currency, amounts }} />;
        if (UNDECIDED.includes(entry.state)) return <WaitingCard {...{ entry, actions }} />;
        return <SettledCard {...{ entry, currency, actions, amounts }} />;
    }
    const tools = <GroupTools {...{ batch, group, actions, amounts }} entries={rows} />;
    // The longest list needs its rows more than the notes above them.
    const hasToolsBeside = isWide && group === 'saved';
    const header = (
        <>
            <BatchCard batch={batch} />
            {groups.length > 1 && (
                <Pills
                    label={t('Files')}
                    options={groups}
                    value={group}
                    onChange={(next) => list.change({ group: next })}
                />
            )}
            {!hasToolsBeside && tools}
        </>
    );
    return (
        <View style={styles.sides}>
            <View style={styles.list}>
                <DataList
                    {...{ query, header }}
                    list={{ ...list, params }}
                    items={rows}
                    label={t('Files')}
                    search={canSearch ? t('Search by name or number') : undefined}
                    columns={entryColumns(group, kind, batch).map((column) =>
                        count > 1 && (isWide || canSearch) ? column : { ...column, sort: undefined },
                    )}
                    card={hasFiles ? cardOf : undefined}
                    actions={
                        isUndecided && isWide && count > 1 ? bulkActionsOf(group, actions.many) : undefined
                    }
                    onCurrent={(row) => setCurrentId(row?.id)}
                    empty={{ icon: kind.icon, title: q ? t('No one matches') : kind.words.none }}
                />
            </View>
            {isWide && hasFiles && (
                <EntryPane entry={current} above={hasToolsBeside && tools}>
                    {current && cardOf(current)}
                </EntryPane>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    sides: { flex: 1, flexDirection: 'row' },
    list: { flex: 1, minWidth: 0 },
});

export default BatchReview;
