import { v4 as newId } from 'uuid';
import { REASONS, peopleCount } from '../../../../rules/reach';
import { useRemindMutation } from '../../services/reach.service';
import { momentLabel } from '../../i18n/formats';
import { toastError, toastSuccess } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import { confirm } from '../ui/dialogs';

function explanationOf({ requiresAck, sendsMail, timeZone, reminders: [last] }, unreachable) {
    return [
        requiresAck
            ? 'Only people who have not confirmed it get the reminder.'
            : 'Only people who have not seen it get the reminder.',
        sendsMail && 'Those who have not seen it also get an e-mail.',
        unreachable > 0 && `It cannot reach ${peopleCount(unreachable)} who never signed in.`,
        last && `Last reminder: ${momentLabel(last.createdAt, timeZone)}.`,
    ]
        .filter(Boolean)
        .join(' ');
}

/** How many of a report's or one unit's `counts` are in a tally by reason, for one reason or for all. */
const countIn = (byReason, standing) =>
    byReason[standing] ?? REASONS.reduce((sum, reason) => sum + byReason[reason], 0);

export const canRemind = (reach, counts, standing) =>
    reach.isLive && countIn(counts.remindable, standing) > 0;

/** Reminds the missing people that `among` picks out of `counts`, once HR has agreed. */
function RemindButton({ reach, counts = reach, among = {} }) {
    const [remind, { isLoading }] = useRemindMutation();
    const count = countIn(counts.remindable, among.standing);
    async function onPress() {
        const question = {
            title: `Remind ${peopleCount(count)}?`,
            message: explanationOf(reach, countIn(counts.missing, among.standing) - count),
            action: 'Send reminder',
        };
        if (!(await confirm(question))) return;
        const body = { ...among, id: newId() };
        const { data, error } = await remind({ subjectType: reach.subjectType, id: reach.subjectId, body });
        if (error) toastError(error);
        else toastSuccess(`Reminded ${peopleCount(data.reminded)}`);
    }
    return (
        <ActionButton icon="bell" title={`Remind ${peopleCount(count)}`} busy={isLoading} onPress={onPress} />
    );
}

export default RemindButton;
