import { StyleSheet } from 'react-native';
import { periodLabel } from '../../../../rules/payslips';
import { dayLabel } from '../../i18n/formats';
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

    return (
        <Card edge={mark && isOwn ? 'primary' : undefined} onPress={onPress}>
            <Stack row>
                <IconTile icon="file-invoice-dollar" tone={payslip.label ? 'violet' : 'success'} />
                <Stack fill gap="none">
                    <Text variant="subtitle">{periodLabel(payslip)}</Text>
                    <Text variant="caption" color="secondary">
                        {payslip.label ?? `Issued ${dayLabel(payslip.uploadedAt)}`}
                    </Text>
                </Stack>
                <Stack gap="xs" style={styles.end}>
                    {amount && <Text variant="subtitle">{amount}</Text>}
                    {mark && <Tag label={mark} tone={isOwn ? 'primary' : 'neutral'} />}
                </Stack>
                <Icon name="chevron-right" size={13} color="outline" />
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

export default MonthCard;
