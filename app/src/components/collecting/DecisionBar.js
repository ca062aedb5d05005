import { acceptanceSchema, returnSchema } from '../../../../rules/collecting';
import { DOCUMENT_NOTE_MAX } from '../../../../rules/documents';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import { useAcceptSubmissionMutation, useReturnSubmissionMutation } from '../../services/collecting.service';
import { toastSuccess } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import FormCalendar from '../form/FormCalendar';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';
import Strip from '../ui/Strip';

/** Who sent a waiting submission, and the buttons that accept or return it. */
function DecisionBar({ submission: { id, employee, expiresOn, can }, onDecided }) {
    const [accept] = useAcceptSubmissionMutation();
    const [sendBack] = useReturnSubmissionMutation();
    const name = employee.fullName;

    async function decide(title, { send, done, ...form }, fields) {
        const submitWith = (close) => (body) =>
            send({ to: id, ...body })
                .unwrap()
                .then(close);
        const decided = await ask(title, (close) => (
            <SchemaForm {...form} onSubmit={submitWith(close)}>
                {fields}
            </SchemaForm>
        ));
        if (!decided) return;
        toastSuccess(done);
        onDecided();
    }
    const askToAccept = () =>
        decide(
            t('Add it to the file of {name}?', { name }),
            {
                send: accept,
                done: t('Saved'),
                schema: acceptanceSchema,
                initialValues: expiresOn ? { expiresOn } : {},
            },
            <>
                {Boolean(expiresOn) && (
                    <FormCalendar
                        name="expiresOn"
                        label={t('Expires on')}
                        hint={t('Correct it if the document says otherwise.')}
                    />
                )}
                <SubmitButton title={t('Accept')} tone="success" />
            </>,
        );
    const askToReturn = () =>
        decide(
            t('Return it to {name}?', { name }),
            { send: sendBack, done: t('Returned'), schema: returnSchema, initialValues: { reason: '' } },
            <>
                <FormText
                    autoFocus
                    multiline
                    name="reason"
                    label={t('Reason')}
                    hint={t('They read this and send it again. The file is erased.')}
                    limit={DOCUMENT_NOTE_MAX}
                />
                <SubmitButton title={t('Return [a document]')} tone="error" />
            </>,
        );
    return (
        <Stack gap="sm">
            <Stack row wrap gap="sm">
                <Text variant="strong">{name}</Text>
                {Boolean(expiresOn) && (
                    <Text color="label">{t('Valid until {day}', { day: dayLabel(expiresOn) })}</Text>
                )}
            </Stack>
            {can.decide ? (
                <Stack row gap="sm">
                    <Stack fill>
                        <ActionButton
                            kind="tinted"
                            tone="error"
                            title={t('Return [a document]')}
                            onPress={askToReturn}
                        />
                    </Stack>
                    <Stack fill>
                        <ActionButton tone="success" icon="check" title={t('Accept')} onPress={askToAccept} />
                    </Stack>
                </Stack>
            ) : (
                <Strip text={t('A colleague in HR checks your own documents.')} />
            )}
        </Stack>
    );
}

export default DecisionBar;
