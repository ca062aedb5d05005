import { View } from 'react-native';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { SORT_ICONS, directionOf, sortAfter } from './sorts';
import { cellStyleOf } from './TableRow';
import Tick from './Tick';

export const HEAD_HEIGHT = sizes.touch;

function Heading({ column, list }) {
    const styles = useStyles();
    const direction = directionOf(column, list.sort);
    const color = direction ? 'primary' : 'onTint';
    const title = (
        <Text variant="caption" color={color} numberOfLines={2} style={styles.title}>
            {column.title}
        </Text>
    );
    return (
        <View role="columnheader" aria-sort={direction} style={cellStyleOf(column)}>
            {column.sort ? (
                <Touchable
                    label={t('Sort by {title}', { title: column.title })}
                    onPress={() => list.change({ sort: sortAfter(column, list.sort) })}
                    style={styles.sort}
                >
                    {title}
                    <Icon
                        name={SORT_ICONS[direction] ?? 'sort'}
                        size={10}
                        color={direction ? color : 'outline'}
                    />
                </Touchable>
            ) : (
                title
            )}
        </View>
    );
}

/** A table's column headings, which sort it, and the check box for all rows if it has a `selection`. */
function TableHead({ columns, list, selection }) {
    const styles = useStyles();
    const hasSome = selection?.selected.length > 0;
    return (
        <View role="row" aria-rowindex={1} style={styles.head}>
            {selection && (
                <View role="columnheader">
                    <Tick
                        label={t('Select all')}
                        checked={selection.isAll || (hasSome && 'mixed')}
                        onPress={hasSome ? selection.clear : selection.selectAll}
                    />
                </View>
            )}
            {columns.map((column) => (
                <Heading key={column.title} column={column} list={list} />
            ))}
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    head: {
        height: HEAD_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.field,
    },
    sort: {
        minWidth: sizes.touch,
        height: HEAD_HEIGHT,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
    },
    title: { flexShrink: 1, fontWeight: '700' },
}));

export default TableHead;
