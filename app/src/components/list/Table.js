import { useId, useMemo, useRef, useState } from 'react';
import { FlatList, View, useWindowDimensions } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { CELL_ROLE, gridKeys } from '../../platform/grid';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { pagingProps } from '../ui/PagedList';
import TableHead, { HEAD_HEIGHT } from './TableHead';
import TableRow from './TableRow';

const ROW_HEIGHT = 48;
const STICKY_HEAD = [0];

const wholeRow = (content) =>
    content && (
        <View role="row">
            <View role={CELL_ROLE}>{content}</View>
        </View>
    );

/** The virtual grid of a `DataList`. It is one stop for Tab: keys move a current row within it. */
function Table({ label, list, query, rows, columns, selection, canSelect, empty, onOpen }) {
    const styles = useStyles();
    const idPrefix = useId();
    const scroller = useRef(null);
    const scrolled = useRef(0);
    const [box, setBox] = useState({ width: Infinity, height: 0 });
    const height = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
    const shown = useMemo(() => columns.filter(({ from = 0 }) => box.width >= from), [columns, box.width]);
    const at = rows.findIndex(({ id }) => id === selection.currentId);
    const room = box.height - HEAD_HEIGHT;

    function goTo(wanted, isExtending) {
        const index = Math.max(0, Math.min(wanted, rows.length - 1));
        if (!rows[index]) return;
        selection.change({ type: isExtending && canSelect ? 'extend' : 'move', id: rows[index].id });
        const offset = Math.min(index * height, Math.max(scrolled.current, (index + 1) * height - room));
        scroller.current.scrollToOffset({ offset, animated: false });
    }
    const step = (by) => (isExtending) => goTo(at + by, isExtending);
    const screenful = Math.max(1, Math.floor(room / height));
    const keys = {
        ArrowDown: step(1),
        ArrowUp: step(-1),
        PageDown: step(screenful),
        PageUp: step(-screenful),
        Home: step(-Infinity),
        End: step(Infinity),
        Enter: () => rows[at] && onOpen?.(rows[at]),
        ...(canSelect && {
            ' ': () => rows.length > 0 && selection.change({ type: 'toggle', id: (rows[at] ?? rows[0]).id }),
            'mod+a': selection.selectAll,
            Escape: selection.clear,
        }),
    };
    const renderRow = ({ item, index }) => (
        <TableRow
            {...{ index, height, onOpen }}
            id={idPrefix + index}
            row={item}
            columns={shown}
            isSelected={canSelect ? selection.has(item.id) : undefined}
            isCurrent={index === at}
            onSelect={selection.change}
        />
    );
    const { ListEmptyComponent, ListFooterComponent, ...paging } = pagingProps(query, empty);
    return (
        <View style={styles.frame} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
            <FlatList
                ref={scroller}
                role="grid"
                aria-label={label}
                aria-multiselectable={canSelect}
                aria-rowcount={query.hasNextPage ? -1 : rows.length + 1}
                aria-activedescendant={at < 0 ? undefined : idPrefix + at}
                {...gridKeys(keys)}
                {...paging}
                data={rows}
                renderItem={renderRow}
                getItemLayout={(_, index) => ({
                    index,
                    length: height,
                    offset: HEAD_HEIGHT + index * height,
                })}
                initialNumToRender={20}
                windowSize={5}
                ListHeaderComponent={
                    <TableHead columns={shown} list={list} selection={canSelect ? selection : undefined} />
                }
                stickyHeaderIndices={STICKY_HEAD}
                ListEmptyComponent={wholeRow(ListEmptyComponent)}
                ListFooterComponent={wholeRow(ListFooterComponent)}
                onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
                scrollEventThrottle={16}
                refreshControl={useRefreshControl(query.refetch)}
                style={styles.grid}
            />
        </View>
    );
}

const useStyles = themed(({ colors, shadow }) => ({
    frame: {
        flex: 1,
        minHeight: 200,
        borderRadius: radius.card,
        backgroundColor: colors.card,
        ...shadow.card,
    },
    grid: { borderRadius: radius.card },
}));

export default Table;
