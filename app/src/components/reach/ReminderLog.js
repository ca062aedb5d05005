import { peopleCount } from '../../../../rules/reach';
import { useSession } from '../../hooks/useSession';
import { useSetAutoRemindMutation } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';
import { report } from '../../utils/toast';
import Stack from '../common/Stack';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import TitledGroup from '../ui/TitledGroup';

function planOf({ autoRemind, remindAt }, timeZone) {
    if (remindAt) return `Goes to those still missing on ${momentLabel(remindAt, timeZone)}`;
    return autoRemind ? 'No further reminder falls before the due date' : 'Off';
}

/** The automatic reminder, and the latest reminders sent. */
function ReminderLog({ reach }) {
    const { subjectType, subjectId: id, isLive, requiresAck, ackDueDay, reminders } = reach;
    const { timeZone } = useSession().employee.company;
    const [setAutoRemind] = useSetAutoRemindMutation();
    const canPlan = Boolean(isLive && requiresAck && ackDueDay);
    if (!canPlan && reminders.length === 0) return null;
    return (
        <TitledGroup title="Reminders" icon="bell" tone="violet">
            {canPlan && (
                <SwitchRow
                    label="Remind before the due date"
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
                        {`${reminder.senderName ?? 'HR Hub'} reminded ${peopleCount(reminder.reminded)}`}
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
