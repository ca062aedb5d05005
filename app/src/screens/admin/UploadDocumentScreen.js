import { newDocumentSchema } from '../../../../rules/documents';
import { changesBetween } from '../../../../rules/edits';
import { useFirstAudience } from '../../components/audience/audienceWords';
import {
    RequestFields,
    ExpiryField,
    NameFields,
    PdfField,
    TitleFromFile,
} from '../../components/documents/DocumentFields';
import LeaverNote, { filedFor } from '../../components/documents/LeaverNote';
import UploadForm from '../../components/documents/UploadForm';
import FormAudience from '../../components/form/FormAudience';
import FormChoice from '../../components/form/FormChoice';
import FormPerson from '../../components/form/FormPerson';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { useGiveDocumentMutation } from '../../services/documents.service';
import { usePersonQuery } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';

const recipients = () => [
    { value: false, label: t('One employee'), icon: 'user' },
    { value: true, label: t('Several people'), icon: 'users' },
];

const sharedContractQuestion = () => ({
    title: t('Share a contract with several people?'),
    message: t('A contract is usually for one person. Everyone in this audience will be able to read it.'),
    action: t('Share it'),
    cancel: t('Go back'),
});

const toInput = ({ isShared, employeeId, audience, ackDueDay, ...values }) => ({
    ...values,
    ...((values.requiresAck || values.requiresSignature) && { ackDueDay }),
    ...(values.requiresSignature && { requiresAck: true }),
    ...(isShared ? { audience } : { employeeId }),
});

/** After a lost reply, the server answers with the document that the first try made. */
const isAsAsked = (document, { id, recipientConfirmed, ...request }) =>
    Object.values(changesBetween(document, request)).every((value) => value === undefined);

const mayProceed = ({ audience, category }) =>
    !audience || category !== 'contract' || confirm(sharedContractQuestion());

function Recipient({ id }) {
    const { currentData: person } = usePersonQuery(id, { skip: !id });
    return (
        <>
            <FormPerson
                name="employeeId"
                label={t('Employee')}
                permission="documents"
                hint={t('Only they and HR can open it.')}
            />
            {person?.status === 'deactivated' && <LeaverNote person={person} />}
        </>
    );
}

function UploadDocumentScreen({ navigation, route }) {
    const [giveDocument] = useGiveDocumentMutation();
    const { employeeId } = route.params ?? {};
    const audience = useFirstAudience('documents');
    async function send(request) {
        const document = await giveDocument(request).unwrap();
        if (!isAsAsked(document, request))
            throw new Error(
                t(
                    'An earlier try went through, without your later changes. Edit or recall it in All documents.',
                ),
            );
        toastSuccess(document.employee?.former ? filedFor(document.employee) : t('Document sent'));
        return navigation.goBack;
    }
    return (
        <UploadForm
            title={t('Upload a document')}
            submit={t('Send document')}
            schema={newDocumentSchema}
            initialValues={{ id: useNewId(), files: [], isShared: false, employeeId, audience }}
            toInput={toInput}
            mayProceed={mayProceed}
            onSubmit={send}
        >
            {({ values }) => (
                <>
                    <Card>
                        <PdfField />
                        <TitleFromFile />
                        <NameFields />
                    </Card>
                    <Card>
                        <FormChoice segments name="isShared" label={t('Send to')} options={recipients()} />
                        {values.isShared ? (
                            <FormAudience
                                name="audience"
                                permission="documents"
                                label={t('Audience, later joiners included')}
                            />
                        ) : (
                            <Recipient id={values.employeeId} />
                        )}
                    </Card>
                    <Card>
                        <RequestFields />
                        <ExpiryField />
                    </Card>
                </>
            )}
        </UploadForm>
    );
}

export default UploadDocumentScreen;
