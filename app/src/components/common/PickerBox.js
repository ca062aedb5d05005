import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Looks like a text field, and opens a picker. */
function PickerBox({ label, text, placeholder, icon = 'chevron-down', invalid, ...props }) {
    const styles = useStyles();
    return (
        <Touchable
            label={`${label}: ${text || placeholder}`}
            style={[styles.box, invalid && styles.invalid]}
            {...props}
        >
            <Text variant="prose" color={text ? 'text' : 'secondary'} style={styles.text}>
                {text || placeholder}
            </Text>
            <Icon name={icon} size={14} color="secondary" />
        </Touchable>
    );
}

const useStyles = themed(({ colors, tones }) => ({
    box: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.field,
        backgroundColor: colors.field,
    },
    invalid: { borderColor: tones.error.ink },
    text: { flex: 1 },
}));

export default PickerBox;
