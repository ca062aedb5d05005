import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { t } from '../../i18n';
import { CELL_ROLE } from '../../platform/grid';
import { themed } from '../../theme/themed';
import { space } from '../../theme/tokens';
import Text from '../common/Text';
import Tags from './Tags';
import Tick from './Tick';

export const cellStyleOf = ({ width, flex = 1, end }) => ({
    ...(width ? { width } : { flex, minWidth: 0 }),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: end ? 'flex-end' : 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.sm,
});

const SHRINKS = { flexShrink: 1 };

function Cell({ column, row, isFirst }) {
    const text = column.text?.(row);
    return (
        <View role={CELL_ROLE} style={cellStyleOf(column)}>
            {column.leading?.(row, 28)}
            {column.render?.(row) ??
                (Boolean(text) && (
                    <Text
                        variant={isFirst ? 'strong' : 'body'}
                        color={isFirst ? 'text' : 'label'}
                        numberOfLines={2}
                        style={SHRINKS}
                    >
                        {text}
                    </Text>
                ))}
            <Tags columns={[column]} row={row} style={SHRINKS} />
        </View>
    );
}

/** One row of a table. `isSelected` is undefined where rows cannot be selected. Shift and a click select a range. */
function TableRow({ id, row, index, columns, height, isSelected, isCurrent, onSelect, onOpen }) {
    const styles = useStyles();
    const [isHovered, setHovered] = useState(false);
    const canSelect = isSelected !== undefined;
    const select = (type) => onSelect({ type, id: row.id });
    function open({ shiftKey }) {
        if (shiftKey && canSelect) return select('extend');
        select('move');
        return onOpen?.(row);
    }
    return (
        <Pressable
            id={id}
            role="row"
            aria-rowindex={index + 2}
            aria-selected={isSelected}
            tabIndex={-1}
            onPress={open}
            onHoverIn={() => setHovered(true)}
            onHoverOut={() => setHovered(false)}
            style={[
                styles.row,
                { height, cursor: onOpen ? 'pointer' : 'auto' },
                isHovered && styles.hovered,
                isSelected && styles.selected,
                isCurrent && styles.current,
            ]}
        >
            {canSelect && (
                <View role={CELL_ROLE}>
                    <Tick
                        label={t('Select {name}', { name: columns[0].text(row) })}
                        checked={isSelected}
                        tabIndex={-1}
                        onPress={({ shiftKey }) => select(shiftKey ? 'extend' : 'toggle')}
                    />
                </View>
            )}
            {columns.map((column, at) => (
                <Cell key={column.title} column={column} row={row} isFirst={at === 0} />
            ))}
        </Pressable>
    );
}

const useStyles = themed(({ colors, tones }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
        userSelect: 'none',
        overflow: 'hidden',
    },
    hovered: { backgroundColor: colors.field },
    selected: { backgroundColor: tones.primary.tint },
    current: { boxShadow: `inset 0 0 0 2px ${tones.primary.accent}` },
}));

export default memo(TableRow);
