import { moneyLabel } from '../../i18n/formats';
import { payslipTitle } from './titles';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import FactRow from '../ui/FactRow';
import { t } from '../../i18n';

/** A payslip for which the table gives another amount than its PDF prints, or than its owner sees. */
function WaitingAmountCard({ entry, currency, amounts }) {
    const { employeeName, netAmount, suggestedAmount, tableAmount } = entry;
    const known = [
        [t('The table says'), tableAmount],
        [t('The PDF prints'), suggestedAmount],
        [t('They see now'), netAmount],
    ].filter(([, amount]) => amount !== null);
    const button = (title, onPress, tone) => (
        <ActionButton key={title} small kind="tinted" tone={tone} title={title} onPress={onPress} />
    );
    return (
        <Card edge="warning" role="group" aria-label={employeeName}>
            <Stack gap="none">
                <Text variant="subtitle">{employeeName}</Text>
                <Text variant="caption" color="secondary">
                    {payslipTitle(entry)}
                </Text>
            </Stack>
            {known.map(([label, amount]) => (
                <FactRow key={label} label={label} value={moneyLabel(amount, currency)} />
            ))}
            <Stack row wrap gap="sm">
                {[...new Set(known.map(([, amount]) => amount))].map((amount) =>
                    button(t('Use {amount}', { amount: moneyLabel(amount, currency) }), () =>
                        amounts.set(entry, amount),
                    ),
                )}
                {button(t('Type another'), () => amounts.type(entry), 'neutral')}
            </Stack>
        </Card>
    );
}

export default WaitingAmountCard;
