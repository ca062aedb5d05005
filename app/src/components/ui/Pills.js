import { ScrollView, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { numberLabel } from '../../i18n/formats';
import { themed } from '../../theme/themed';
import { radius, sizes, space } from '../../theme/tokens';
import { toggled } from '../../utils/toggled';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const countLabel = (count) => (typeof count === 'number' ? numberLabel(count) : count);

/**
 * A choice among `options` of `{ value, label, icon?, count?, dot? }`. With `multiple`, `value` is a list.
 * The pills wrap, or `scroll` sideways on a phone, or fill their rows as `segments`, which can be `even` in width.
 */
function Pills({ label, options, value, onChange, multiple, scroll, segments, even }) {
    const styles = useStyles();
    const isWide = useIsWide();
    const scrolls = scroll && !isWide;
    const isChosen = (option) => (multiple ? value.includes(option) : option === value);
    const pills = (
        <Stack
            row
            wrap={!scrolls}
            gap="sm"
            role={multiple ? 'group' : 'radiogroup'}
            aria-label={label}
            style={scroll && isWide && styles.group}
        >
            {options.map((option) => {
                const chosen = isChosen(option.value);
                const color = chosen ? 'onFill' : 'label';
                const icon = multiple && chosen ? 'check' : option.icon;
                return (
                    <Touchable
                        key={String(option.value)}
                        role={multiple ? 'checkbox' : 'radio'}
                        aria-checked={chosen}
                        onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
                        style={[
                            styles.pill,
                            chosen && styles.chosen,
                            segments && styles.segment,
                            even && styles.even,
                        ]}
                    >
                        {icon && <Icon name={icon} size={13} color={color} />}
                        <Text variant="strong" color={color} style={styles.label}>
                            {option.count === undefined
                                ? option.label
                                : `${option.label} · ${countLabel(option.count)}`}
                        </Text>
                        {option.dot && <View style={[styles.dot, chosen && styles.dotOnFill]} />}
                    </Touchable>
                );
            })}
        </Stack>
    );
    return scrolls ? (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
        >
            {pills}
        </ScrollView>
    ) : (
        pills
    );
}

const useStyles = themed(({ colors, tones }) => ({
    pill: {
        minHeight: sizes.touch,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.sheet,
        backgroundColor: colors.card,
    },
    chosen: { borderColor: tones.primary.ink, backgroundColor: tones.primary.fill },
    // Equal shares would break the longer words.
    segment: { flexGrow: 1, gap: 6, paddingHorizontal: space.xs },
    even: { flexBasis: 0 },
    group: { maxWidth: '100%' },
    label: { flexShrink: 1 },
    dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: tones.error.accent },
    dotOnFill: { backgroundColor: colors.onFill },
    strip: { flexGrow: 0 },
}));

export default Pills;
