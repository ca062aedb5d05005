import { documentChangeSchema } from '../../../../rules/documents';
import { useAudienceLabel } from '../../components/audience/audienceWords';
import { CATEGORY_LOOKS } from '../../components/documents/categoryLooks';
import { ConfirmationFields, ExpiryField, NameFields } from '../../components/documents/DocumentFields';
import WithDocument from '../../components/documents/WithDocument';
import FormAudience from '../../components/form/FormAudience';
import FormScreen from '../../components/form/FormScreen';
import { useEdit } from '../../components/form/useEdit';
import Card from '../../components/ui/Card';
import { useChangeDocumentMutation, useLazyDocumentQuery } from '../../services/documents.service';
import { dayLabel } from '../../i18n/formats';
import { toastSuccess } from '../../utils/toast';

const TITLE = 'Edit document';

const showDay = (day) => (day ? dayLabel(day) : 'No date');

const AudienceLabel = ({ audience }) => useAudienceLabel(audience);

const FIELDS = {
    title: { label: 'Title' },
    category: { label: 'Category', show: (category) => CATEGORY_LOOKS[category].label },
    audience: {
        label: 'Audience',
        show: (audience) => <AudienceLabel audience={audience} />,
    },
    requiresAck: {
        label: 'Ask for confirmation',
        bearsOn: ['ackDueDay'],
    },
    ackDueDay: { label: 'Confirm by', show: showDay },
    expiresOn: { label: 'Expires on', show: showDay },
};

const inputOf = ({ title, category, audience, requiresAck, ackDueDay, expiresOn }) => ({
    title,
    category,
    ...(audience && { audience }),
    requiresAck,
    ackDueDay: (requiresAck && ackDueDay) || null,
    expiresOn: expiresOn ?? null,
});

function EditForm({ document, onSaved }) {
    const { id } = document;
    const [changeDocument] = useChangeDocumentMutation();
    const [fetchDocument] = useLazyDocumentQuery();
    const saveEdit = useEdit({
        resource: document,
        inputOf,
        reload: () => fetchDocument(id).unwrap(),
        fields: FIELDS,
    });
    async function save(input) {
        await saveEdit(input, (changes) => changeDocument({ id, ...changes }).unwrap());
        toastSuccess('Changes saved');
        return onSaved;
    }
    return (
        <FormScreen
            title={TITLE}
            submit="Save changes"
            schema={documentChangeSchema}
            initialValues={inputOf(document)}
            toInput={inputOf}
            onSubmit={save}
        >
            <Card>
                <NameFields />
            </Card>
            {document.audience && (
                <Card>
                    <FormAudience name="audience" permission="documents" />
                </Card>
            )}
            <Card>
                <ConfirmationFields />
                <ExpiryField />
            </Card>
        </FormScreen>
    );
}

const EditDocumentScreen = ({ navigation }) => (
    <WithDocument title={TITLE}>
        {(document) => <EditForm document={document} onSaved={navigation.goBack} />}
    </WithDocument>
);

export default EditDocumentScreen;
