import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useSetAutoRemindMutation } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';
import { report } from '../../utils/toast';
import Stack from '../common/Stack';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import TitledGroup from '../ui/TitledGroup';

function planOf({ autoRemind, remindAt }, timeZone) {
    if (remindAt)
        return t('Goes to those still missing on {time}', { time: momentLabel(remindAt, timeZone) });
    return autoRemind ? t('No further reminder falls before the due date') : t('Off');
}

/** The automatic reminder, and the latest reminders sent. */
function ReminderLog({ reach }) {
    const { subjectType, subjectId: id, isLive, requiresAck, ackDueDay, reminders } = reach;
    const { timeZone } = useSession().employee.company;
    const [setAutoRemind] = useSetAutoRemindMutation();
    const canPlan = Boolean(isLive && requiresAck && ackDueDay);
    if (!canPlan && reminders.length === 0) return null;
    return (
        <TitledGroup title={t('Reminders')} icon="bell" tone="violet">
            {canPlan && (
                <SwitchRow
                    label={t('Remind before the due date')}
                    hint={planOf(reach, timeZone)}
                    value={reach.autoRemind}
                    onChange={(autoRemind) =>
                        report(setAutoRemind({ subjectType, id, body: { autoRemind } }))
                    }
                />
            )}
            {reminders.map((reminder) => (
                <Stack key={reminder.id} gap="none">
                    <Text variant="strong">
                        {t('{name} reminded {count, plural, one {# person} other {# people}}', {
                            name: reminder.senderName ?? t('HR Hub'),
                            count: reminder.reminded,
                        })}
                    </Text>
                    <Text variant="caption" color="secondary">
                        {momentLabel(reminder.createdAt, timeZone)}
                    </Text>
                </Stack>
            ))}
        </TitledGroup>
    );
}

export default ReminderLog;
