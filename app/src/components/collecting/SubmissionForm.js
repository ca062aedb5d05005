import { useDispatch } from 'react-redux';
import { submissionSchemaFor } from '../../../../rules/collecting';
import { t } from '../../i18n';
import { queueSubmission } from '../../services/collecting.service';
import FormCalendar from '../form/FormCalendar';
import LeaveGuard from '../form/LeaveGuard';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import Strip from '../ui/Strip';
import FormPages from './FormPages';

/** Sends the document that was `asked` for, through the outbox. `refused` is an earlier try to start from. */
function SubmissionForm({ asked, refused, onQueued }) {
    const dispatch = useDispatch();
    async function send(body, { fileIds: files }) {
        await dispatch(queueSubmission(asked, body, files));
        onQueued();
    }
    // The field holds the local files under the name of their ids, so that it shows the schema's faults.
    const toInput = ({ fileIds = [], expiresOn }) => ({ fileIds: fileIds.map(({ id }) => id), expiresOn });
    return (
        <SchemaForm
            schema={submissionSchemaFor(asked)}
            initialValues={{ fileIds: refused?.files, expiresOn: refused?.body.expiresOn }}
            toInput={toInput}
            onSubmit={send}
        >
            <LeaveGuard />
            <Card>
                <FormPages name="fileIds" />
                {asked.needsExpiry && <FormCalendar name="expiresOn" label={t('Expires on')} />}
            </Card>
            <Strip icon="lock" text={t('Only you and HR can see it.')} />
            <SubmitButton title={t('Send to HR')} />
        </SchemaForm>
    );
}

export default SubmissionForm;
