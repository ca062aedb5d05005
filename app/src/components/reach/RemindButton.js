import { v4 as newId } from 'uuid';
import { peopleCount } from '../../../../rules/reach';
import { useRemindMutation } from '../../services/reach.service';
import { agoLabel } from '../../utils/dates';
import { toastError, toastSuccess } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import { confirm } from '../ui/dialogs';

function explanationOf({ requiresAck, sendsMail, reminders: [last] }) {
    return [
        `Only people who have not ${requiresAck ? 'confirmed' : 'seen'} it get the reminder.`,
        sendsMail && 'Those who have not seen it also get an e-mail.',
        last && `Last reminder: ${agoLabel(last.createdAt).toLowerCase()}.`,
    ]
        .filter(Boolean)
        .join(' ');
}

/** Reminds the `count` missing people that `among` picks, once HR has agreed. */
function RemindButton({ reach, count, among }) {
    const [remind, { isLoading }] = useRemindMutation();
    async function onPress() {
        const question = {
            title: `Remind ${peopleCount(count)}?`,
            message: explanationOf(reach),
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
