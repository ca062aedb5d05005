import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { factsLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { entryAmountText } from '../payslips/amountText';
import { payslipTitle } from '../payslips/titles';
import { useRecallPayslip } from '../payslips/useRecallPayslip';
import Card from '../ui/Card';
import { offer } from '../ui/dialogs';
import Tag from '../ui/Tag';
import { cautionsOver, settledStatusOf } from './looks';
import { settledChoices } from './settledChoices';
import { useBatchKind } from './useBatchKind';

/** A file that needs no decision: ready, sent or closed. What can still be done is buttons at a desk, and offered by a press on a phone. */
function SettledCard({ entry, currency, actions, amounts }) {
    const { isMonthly } = useBatchKind();
    const isWide = useIsWide();
    const choices = settledChoices(entry, {
        isMonthly,
        isWide,
        actions,
        amounts,
        recall: useRecallPayslip(),
    });
    const { state, name, employeeName, year, reason, netAmount } = entry;
    const title = employeeName ?? name;
    const facts = [settledStatusOf(entry), year && payslipTitle(entry), employeeName && name, reason];
    return (
        <Card onPress={choices.length > 0 && !isWide ? () => offer(title, choices) : undefined}>
            <Stack row>
                <Stack fill gap="none">
                    <Text variant="subtitle">{title}</Text>
                    <Text variant="caption" color="secondary">
                        {factsLabel(facts)}
                    </Text>
                </Stack>
                <Stack gap="xs" style={styles.end}>
                    {isMonthly && ['ready', 'saved'].includes(state) && (
                        <Text {...(netAmount === null ? UNKNOWN : KNOWN)}>
                            {entryAmountText(entry, currency)}
                        </Text>
                    )}
                    {cautionsOver(entry).map((tag) => (
                        <Tag key={tag.label} {...tag} />
                    ))}
                </Stack>
            </Stack>
            {isWide && choices.length > 0 && (
                <Stack row wrap gap="sm">
                    {choices.map(({ title: label, tone, run }) => (
                        <ActionButton
                            key={label}
                            small
                            kind="tinted"
                            tone={tone}
                            title={label}
                            onPress={run}
                        />
                    ))}
                </Stack>
            )}
        </Card>
    );
}

const [KNOWN, UNKNOWN] = [{ variant: 'subtitle' }, { variant: 'caption', color: 'secondary' }];

const styles = StyleSheet.create({ end: { alignItems: 'flex-end', maxWidth: '50%' } });

export default SettledCard;
