import { REQUEST_TEXT_MAX, requestChangeSchema } from '../../../../rules/requests';
import { t, worded } from '../../i18n';
import { useChangeRequestMutation } from '../../services/requests.service';
import { report } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask, confirm } from '../ui/dialogs';

const BUTTONS = worded(() => ({
    in_progress: { title: t('Start working on it'), icon: 'play' },
    approved: { title: t('Approve'), icon: 'check', tone: 'success' },
    rejected: { title: t('Reject'), icon: 'times', tone: 'error' },
    done: { title: t('Mark as done'), icon: 'flag-checkered' },
    cancelled: { title: t('Cancel request'), kind: 'tinted', tone: 'error' },
}));

const CANCEL_QUESTION = worded(() => ({
    title: t('Cancel this request?'),
    message: t('HR will not act on it, and it cannot be reopened.'),
    action: t('Cancel request'),
    cancel: t('Keep it'),
    danger: true,
}));

/** A button for each status that this person can give the request now. */
function RequestMoves({ request }) {
    const [changeRequest, { isLoading }] = useChangeRequestMutation();
    const change = (changes) => changeRequest({ request, ...changes });

    const decide = (status) =>
        ask(status === 'approved' ? t('Approve this request?') : t('Reject this request?'), (close) => (
            <SchemaForm
                schema={requestChangeSchema}
                initialValues={{ status }}
                onSubmit={(changes) => change(changes).unwrap().then(close)}
            >
                <FormText
                    name="note"
                    label={t('Note to {name} (optional)', { name: request.employee.fullName })}
                    multiline
                    limit={REQUEST_TEXT_MAX}
                />
                <SubmitButton {...BUTTONS[status]} />
            </SchemaForm>
        ));
    const moves = {
        in_progress: (status) => report(change({ status, claim: true })),
        approved: decide,
        rejected: decide,
        done: (status) => report(change({ status })),
        cancelled: async (status) => (await confirm(CANCEL_QUESTION)) && report(change({ status })),
    };

    // A copy that an earlier release kept on the device has no abilities.
    const statuses = request.can?.giveStatus ?? [];
    const isDecision = statuses.includes('approved');
    return (
        statuses.length > 0 && (
            <Stack row={isDecision} gap="sm">
                {statuses.map((status) => (
                    <Stack key={status} fill={isDecision}>
                        <ActionButton
                            {...BUTTONS[status]}
                            busy={isLoading}
                            onPress={() => moves[status](status)}
                        />
                    </Stack>
                ))}
            </Stack>
        )
    );
}

export default RequestMoves;
