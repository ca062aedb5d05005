import { DOCUMENT_TITLE_MAX, newDocumentSchema } from '../../../../rules/documents';
import { excerpt } from '../../../../rules/text';
import {
    ConfirmationFields,
    ExpiryField,
    NameFields,
    PdfField,
} from '../../components/documents/DocumentFields';
import UploadForm from '../../components/documents/UploadForm';
import FormAudience from '../../components/form/FormAudience';
import FormChoice from '../../components/form/FormChoice';
import FormPerson from '../../components/form/FormPerson';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import { useNewId } from '../../hooks/useNewId';
import { useGiveDocumentMutation } from '../../services/documents.service';
import { toastSuccess } from '../../utils/toast';

const RECIPIENTS = [
    { value: false, label: 'One employee', icon: 'user' },
    { value: true, label: 'A group', icon: 'users' },
];

const SHARED_CONTRACT = {
    title: 'Share a contract with a group?',
    message: 'A contract is usually for one person. Everyone in this audience will be able to read it.',
    action: 'Share it',
    cancel: 'Go back',
};

const titleOf = ({ name }) => excerpt(name.replace(/\.pdf$/i, '').replace(/_/g, ' '), DOCUMENT_TITLE_MAX);

const toInput = ({ isShared, employeeId, audience: deptIds, ...values }) => ({
    ...values,
    ...(isShared ? { audience: { deptIds } } : { employeeId }),
});

const SENT_EARLIER =
    'An earlier try went through, without your later changes. Edit or recall it in All documents.';

/** After a lost reply, the server answers with the document that the first try made. */
const isAsAsked = (document, { id, ...request }) =>
    Object.entries(request).every(
        ([field, value]) => value === undefined || JSON.stringify(value) === JSON.stringify(document[field]),
    );

const mayProceed = ({ audience, category }) =>
    !audience || category !== 'contract' || confirm(SHARED_CONTRACT);

function UploadDocumentScreen({ navigation, route }) {
    const [giveDocument] = useGiveDocumentMutation();
    const { employeeId } = route.params ?? {};
    async function send(request) {
        if (!isAsAsked(await giveDocument(request).unwrap(), request)) throw new Error(SENT_EARLIER);
        toastSuccess('Document sent');
        return navigation.goBack;
    }
    return (
        <UploadForm
            title="Upload a document"
            submit="Send document"
            schema={newDocumentSchema}
            initialValues={{ id: useNewId(), files: [], isShared: false, employeeId, audience: null }}
            toInput={toInput}
            mayProceed={mayProceed}
            onSubmit={send}
        >
            {({ form, values }) => (
                <>
                    <Card>
                        <PdfField
                            onPicked={([file]) => values.title || form.change('title', titleOf(file))}
                        />
                        <NameFields />
                    </Card>
                    <Card>
                        <FormChoice segments name="isShared" label="Send to" options={RECIPIENTS} />
                        {values.isShared ? (
                            <FormAudience name="audience" label="Audience, later joiners included" />
                        ) : (
                            <FormPerson
                                name="employeeId"
                                label="Employee"
                                hint="Only they and HR can open it."
                            />
                        )}
                    </Card>
                    <Card>
                        <ConfirmationFields />
                        <ExpiryField />
                    </Card>
                </>
            )}
        </UploadForm>
    );
}

export default UploadDocumentScreen;
