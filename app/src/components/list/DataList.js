import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { column, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import PagedList, { useRows } from '../ui/PagedList';
import BulkActions from './BulkActions';
import ListTools from './ListTools';
import RowCard from './RowCard';
import Table from './Table';
import Tick from './Tick';
import { useSelection } from './useSelection';

/**
 * A long list: a table on a wide screen, and cards on a phone. `list` is from `useList`, and `query` is a
 * `readPages` query given `list.params`; `items` replaces its rows. `label` names the table, `search` its search box.
 *
 * A column is `{ title, text(row)?, tags(row)?, leading(row, size)?, render(row)?, sort? }`. The first names the
 * row. `render` replaces `text` in the table; `sort` is what a first press asks for, as `name` or `-createdAt`.
 * It has a `width` or a `flex`, may be aligned to the `end`, shown only `from` a width of the table, or `tableOnly`.
 *
 * `card(row)` replaces the card that the columns make. `actions(rows)` makes rows selectable, and gives buttons'
 * props with a `run(rows)`. `onCurrent(row)` follows the keys. `header` goes above the tools, and `tools` among them.
 */
function DataList({ list, query, items, label, columns, card, empty, actions, onOpen, onCurrent, ...top }) {
    const { header, tools, search, exportUrl } = top;
    const isWide = useIsWide();
    const loaded = useRows(query);
    const rows = items ?? loaded;
    const selection = useSelection(rows, query, list.params);
    const [isPicking, setPicking] = useState(false);
    const tellCurrent = useEffectEvent((id) => onCurrent?.(rows.find((row) => row.id === id)));
    useEffect(() => void tellCurrent(selection.currentId), [selection.currentId]);

    const isSelecting = isPicking || selection.selected.length > 0;
    function stopSelecting() {
        selection.clear();
        setPicking(false);
    }
    const bulk = isSelecting && (
        <BulkActions selection={selection} actions={actions} onDone={stopSelecting} />
    );
    const above = (
        <>
            {header}
            <ListTools {...{ list, columns, search, exportUrl: !isSelecting && exportUrl }}>
                {isSelecting ? isWide && bulk : tools}
                {actions && !isWide && !isSelecting && (
                    <ActionButton
                        small
                        kind="tinted"
                        title={t('Select several')}
                        onPress={() => setPicking(true)}
                    />
                )}
            </ListTools>
        </>
    );
    if (isWide)
        return (
            <Stack fill style={styles.desk}>
                {above}
                <Table
                    {...{ label, list, query, rows, columns, selection, empty, onOpen }}
                    canSelect={Boolean(actions)}
                />
            </Stack>
        );

    function renderCard({ item: row }) {
        const toggle = () => selection.change({ type: 'toggle', id: row.id });
        const open = onOpen && (() => onOpen(row));
        const shown = card?.(row) ?? (
            <RowCard row={row} columns={columns} onPress={isSelecting ? toggle : open} />
        );
        if (!isSelecting) return shown;
        return (
            <Stack row gap="none">
                <Tick
                    label={t('Select {name}', { name: columns[0].text(row) })}
                    checked={selection.has(row.id)}
                    onPress={toggle}
                />
                <Stack fill>{shown}</Stack>
            </Stack>
        );
    }
    return (
        <>
            {bulk && <Stack style={styles.bulk}>{bulk}</Stack>}
            <PagedList query={query} items={rows} header={above} renderItem={renderCard} empty={empty} />
        </>
    );
}

const styles = StyleSheet.create({
    desk: { padding: space.lg },
    bulk: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

export default DataList;
