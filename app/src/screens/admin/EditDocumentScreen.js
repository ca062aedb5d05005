import { documentChangeSchema } from '../../../../rules/documents';
import { useAudienceLabel } from '../../components/audience/audienceWords';
import { RequestFields, ExpiryField, NameFields } from '../../components/documents/DocumentFields';
import { useCategories } from '../../components/documents/useCategories';
import WithDocument from '../../components/documents/WithDocument';
import FormAudience from '../../components/form/FormAudience';
import FormScreen from '../../components/form/FormScreen';
import { useEdit } from '../../components/form/useEdit';
import Card from '../../components/ui/Card';
import { t } from '../../i18n';
import { useChangeDocumentMutation, useLazyDocumentQuery } from '../../services/documents.service';
import { dayLabel } from '../../i18n/formats';
import { toastSuccess } from '../../utils/toast';

const showDay = (day) => (day ? dayLabel(day) : t('No date'));

const CategoryLabel = ({ category }) => useCategories().of(category).label;

const AudienceLabel = ({ audience }) => useAudienceLabel(audience);

const editedFields = () => ({
    title: { label: t('Title') },
    category: { label: t('Category'), show: (category) => <CategoryLabel category={category} /> },
    audience: {
        label: t('Audience'),
        show: (audience) => <AudienceLabel audience={audience} />,
    },
    requiresAck: {
        label: t('Ask for confirmation'),
        bearsOn: ['ackDueDay'],
    },
    requiresSignature: { label: t('Ask for a signature'), bearsOn: ['ackDueDay'] },
    ackDueDay: { label: t('Confirm by'), show: showDay },
    expiresOn: { label: t('Expires on'), show: showDay },
});

const inputOf = ({ title, category, audience, requiresAck, requiresSignature, ackDueDay, expiresOn }) => ({
    title,
    category,
    ...(audience && { audience }),
    requiresAck: requiresAck || requiresSignature,
    requiresSignature,
    ackDueDay: ((requiresAck || requiresSignature) && ackDueDay) || null,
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
        fields: editedFields(),
    });
    async function save(input) {
        await saveEdit(input, (changes) => changeDocument({ id, ...changes }).unwrap());
        toastSuccess(t('Changes saved'));
        return onSaved;
    }
    return (
        <FormScreen
            title={t('Edit document')}
            submit={t('Save changes')}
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
                <RequestFields />
                <ExpiryField />
            </Card>
        </FormScreen>
    );
}

const EditDocumentScreen = ({ navigation }) => (
    <WithDocument title={t('Edit document')}>
        {(document) => <EditForm document={document} onSaved={navigation.goBack} />}
    </WithDocument>
);

export default EditDocumentScreen;
