import { StyleSheet } from 'react-native';
import { periodLabel } from './titles';
import { dayLabel, factsLabel } from '../../i18n/formats';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import Tag from '../ui/Tag';
import { amountText } from './amountText';
import { t } from '../../i18n';

function MonthCard({ payslip, isOwn, isHidden, onPress }) {
    const amount = amountText(payslip, isHidden);
    const isNew = isOwn && !payslip.viewedAt;
    const facts = [
        payslip.label ?? t('Issued {day}', { day: dayLabel(payslip.uploadedAt) }),
        !isOwn && !payslip.viewedAt && t('Not opened'),
    ];
    return (
        <Card edge={isNew ? 'primary' : undefined} onPress={onPress}>
            <Stack row>
                <IconTile icon="file-invoice-dollar" tone={payslip.label ? 'violet' : 'success'} />
                <Stack fill gap="none">
                    <Text variant="subtitle">{periodLabel(payslip)}</Text>
                    <Text variant="caption" color="secondary">
                        {factsLabel(facts)}
                    </Text>
                </Stack>
                <Stack gap="xs" style={styles.end}>
                    {amount && <Text variant="subtitle">{amount}</Text>}
                    {isNew && <Tag label={t('New')} tone="primary" />}
                </Stack>
                <Icon name="chevron-right" size={13} color="outline" />
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

export default MonthCard;
