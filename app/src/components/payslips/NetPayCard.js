import { View } from 'react-native';
import { payslipTitle } from './titles';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { amountText } from './amountText';
import { t } from '../../i18n';

/** The latest net amount. Tapping it hides or shows every amount in the list. */
function NetPayCard({ payslip, isHidden, onToggle }) {
    const styles = useStyles();
    return (
        <Touchable onPress={onToggle} style={styles.card}>
            <Stack fill gap="xs">
                <Text color="onFill">{t('Net pay · {title}', { title: payslipTitle(payslip) })}</Text>
                <Text variant="display" color="onFill">
                    {amountText(payslip, isHidden)}
                </Text>
                <Text variant="caption" color="onFill">
                    {isHidden ? t('Tap to show amounts') : t('Tap to hide amounts')}
                </Text>
            </Stack>
            <View style={styles.eye}>
                <Icon name={isHidden ? 'eye' : 'eye-slash'} size={18} color="onFill" />
            </View>
        </Touchable>
    );
}

const useStyles = themed(({ colors, shadow, tones }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.xl,
        borderRadius: radius.card,
        backgroundColor: tones.primary.fill,
        ...shadow.card,
    },
    eye: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.veil,
    },
}));

export default NetPayCard;
