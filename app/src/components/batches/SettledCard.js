import { StyleSheet } from 'react-native';
import { moneyLabel } from '../../../../rules/money';
import { payslipTitle } from '../../../../rules/payslips';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { showOpens } from '../documents/OpensList';
import Card from '../ui/Card';
import { offer } from '../ui/dialogs';
import Tag from '../ui/Tag';
import { ENTRY_LOOKS } from './looks';
import { useBatchKind } from './useBatchKind';
import { useRecallPayslip } from '../payslips/useRecallPayslip';

function Amount({ entry: { netAmount, suggestedAmount }, currency }) {
    if (netAmount !== null) return <Text variant="subtitle">{moneyLabel(netAmount, currency)}</Text>;
    return (
        <Text variant="caption" color="secondary">
            {suggestedAmount ? `PDF says ${moneyLabel(suggestedAmount, currency)}` : 'No amount'}
        </Text>
    );
}

function lookOf({ state, viewedAt, employeeStatus }) {
    if (state === 'saved' && viewedAt) return ENTRY_LOOKS.viewed;
    const isForLeaver = ['ready', 'saved'].includes(state) && employeeStatus === 'deactivated';
    return ENTRY_LOOKS[isForLeaver ? 'leaver' : state];
}

/** A file that needs no decision: ready, sent or closed. Pressing it offers what can still be done. */
function SettledCard({ entry, currency, actions, amounts }) {
    const { isMonthly } = useBatchKind();
    const recall = useRecallPayslip();
    const { state, name, employeeName, fileId, payslipId, year, choice, checked, reason } = entry;
    const [isReady, isSent] = [state === 'ready', state === 'saved'];
    const isLive = isReady || isSent;
    const look = lookOf(entry);
    const act = (action) => () => action(entry);
    const offers = [
        (isReady || (fileId && state === 'replaced')) && {
            title: 'Preview',
            icon: 'file-pdf',
            run: act(actions.preview),
        },
        isSent && { title: 'Open', icon: 'file-pdf', run: act(actions.open) },
        isMonthly && isLive && { title: 'Set the net amount', icon: 'coins', run: act(amounts.type) },
        isMonthly &&
            isReady && { title: 'Change the month', icon: 'calendar-alt', run: act(actions.changeMonth) },
        isReady && { title: 'Assign to someone else', icon: 'user-edit', run: act(actions.assignToAnother) },
        payslipId &&
            state !== 'replaced' && {
                title: 'Who opened this',
                icon: 'eye',
                run: () => showOpens(`/payslips/${payslipId}/opens`),
            },
        isReady && { title: 'Discard', icon: 'trash-alt', tone: 'error', run: act(actions.discard) },
        isSent &&
            payslipId && {
                title: 'Recall',
                icon: 'undo',
                tone: 'error',
                run: () => recall({ ...entry, id: payslipId }),
            },
    ].filter(Boolean);
    const title = employeeName ?? name;
    return (
        <Card onPress={offers.length > 0 ? () => offer(title, offers) : undefined}>
            <Stack row>
                <Stack fill gap="none">
                    <Text variant="subtitle">{title}</Text>
                    <Text variant="caption" color="secondary">
                        {[year && payslipTitle(entry), employeeName && name, reason]
                            .filter(Boolean)
                            .join(' · ')}
                    </Text>
                </Stack>
                <Stack gap="xs" style={styles.end}>
                    {isMonthly && isLive && <Amount entry={entry} currency={currency} />}
                    {look && <Tag {...look} />}
                    {isReady && choice === 'replace' && <Tag tone="violet" label="Replaces one" />}
                    {isLive && !checked && <Tag tone="warning" icon="eye-slash" label="Not checked" />}
                </Stack>
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

export default SettledCard;
