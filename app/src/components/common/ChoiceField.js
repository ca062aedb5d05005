import { useState } from 'react';
import { ScrollView } from 'react-native';
import { themed } from '../../theme/themed';
import { radius, sizes, space } from '../../theme/tokens';
import Icon from './Icon';
import Labelled from './Labelled';
import PickerBox from './PickerBox';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** One line of a `ChoiceList`. */
export function Choice({ title, hint, checked, multiple, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={checked}
            onPress={onPress}
            style={styles.choice}
        >
            <Icon
                name={multiple ? (checked ? 'check-square' : 'square') : checked ? 'check-circle' : 'circle'}
                size={18}
                color={checked ? 'primary' : 'border'}
            />
            <Stack fill>
                <Text variant="prose">{title}</Text>
            </Stack>
            {Boolean(hint) && (
                <Text variant="caption" color="secondary" style={styles.hint}>
                    {hint}
                </Text>
            )}
        </Touchable>
    );
}

export function ChoiceList({ label, multiple, note, children }) {
    const styles = useStyles();
    return (
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.list}>
            <Stack gap="none" role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
                {children}
            </Stack>
            {Boolean(note) && (
                <Text color="secondary" center style={styles.note}>
                    {note}
                </Text>
            )}
        </ScrollView>
    );
}

/** A field that unfolds `children(close)` below itself. It opens no dialog, so it also works inside one. */
function ChoiceField({ label, text, placeholder, hint, error, children }) {
    const [isOpen, setOpen] = useState(false);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <PickerBox
                label={label}
                text={text}
                placeholder={placeholder}
                icon={isOpen ? 'chevron-up' : 'chevron-down'}
                invalid={Boolean(error)}
                aria-expanded={isOpen}
                onPress={() => setOpen(!isOpen)}
            />
            {isOpen && children(() => setOpen(false))}
        </Labelled>
    );
}

const useStyles = themed(({ colors }) => ({
    list: {
        maxHeight: 5.5 * sizes.touch,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.field,
    },
    choice: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
    },
    hint: { maxWidth: '45%' },
    note: { padding: space.md },
}));

export default ChoiceField;
