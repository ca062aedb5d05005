import { v4 as newId } from 'uuid';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import { useRemindMutation } from '../../services/reach.service';
import { toastError, toastSuccess } from '../../utils/toast';
import { confirm } from '../ui/dialogs';

function explanationOf({ requiresAck, sendsMail, timeZone, reminders: [last] }, unreachable) {
    return [
        requiresAck
            ? t('Only people who have not confirmed it get the reminder.')
            : t('Only people who have not seen it get the reminder.'),
        sendsMail && t('Those who have not seen it also get an e-mail.'),
        unreachable > 0 &&
            t('It cannot reach {count, plural, one {# person} other {# people}} who never signed in.', {
                count: unreachable,
            }),
        last && t('Last reminder: {time}.', { time: momentLabel(last.createdAt, timeZone) }),
    ]
        .filter(Boolean)
        .join(' ');
}

export const remindTitle = (count) =>
    t('{count, plural, one {Remind # person} other {Remind # people}}', { count });

/** Returns `[remind, isBusy]`. `remind(among, count, unreachable)` asks HR first, and resolves to whether it was sent. */
export function useRemind(reach) {
    const [send, { isLoading }] = useRemindMutation();
    async function remind(among, count, unreachable) {
        const question = {
            title: remindTitle(count),
            message: explanationOf(reach, unreachable),
            action: t('Send reminder'),
        };
        if (!(await confirm(question))) return false;
        const body = { ...among, id: newId() };
        const { data, error } = await send({ subjectType: reach.subjectType, id: reach.subjectId, body });
        if (error) toastError(error);
        else
            toastSuccess(
                t('{count, plural, one {Reminded # person} other {Reminded # people}}', {
                    count: data.reminded,
                }),
            );
        return !error;
    }
    return [remind, isLoading];
}
