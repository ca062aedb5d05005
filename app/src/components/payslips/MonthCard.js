import { MONTH_NAMES, payslipTitle } from '../../../../rules/payslips';
import { dayLabel } from '../../utils/dates';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Tag from '../ui/Tag';
import { amountText } from './amountText';

function MonthCard({ payslip, isOwn, isHidden, onPress }) {
    const amount = amountText(payslip, isHidden);
    const mark = !payslip.viewedAt && (isOwn ? 'New' : 'Not opened');
    const name = [payslipTitle(payslip), !isHidden && amount, mark].filter(Boolean).join(', ');
    return (
        <Card edge={mark && isOwn ? 'primary' : undefined} label={name} onPress={onPress}>
            <Stack row>
                <IconTile icon="file-invoice-dollar" tone={payslip.label ? 'violet' : 'success'} />
                <Stack fill gap="none">
                    <Stack row wrap gap="sm">
                        <Text variant="subtitle">{MONTH_NAMES[payslip.month - 1]}</Text>
                        {mark && <Tag label={mark} tone={isOwn ? 'primary' : 'neutral'} />}
                    </Stack>
                    <Text variant="caption" color="secondary">
                        {payslip.label ?? `Issued ${dayLabel(payslip.uploadedAt)}`}
                    </Text>
                </Stack>
                {amount && <Text variant="subtitle">{amount}</Text>}
                <Icon name="chevron-right" size={13} color="outline" />
            </Stack>
        </Card>
    );
}

export default MonthCard;
