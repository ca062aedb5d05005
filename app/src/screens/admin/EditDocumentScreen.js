import { documentChangeSchema } from '../../../../rules/documents';
import { ConfirmationFields, ExpiryField, NameFields } from '../../components/documents/DocumentFields';
import WithDocument from '../../components/documents/WithDocument';
import FormAudience from '../../components/form/FormAudience';
import FormScreen from '../../components/form/FormScreen';
import Card from '../../components/ui/Card';
import { useChangeDocumentMutation } from '../../services/documents.service';
import { toastSuccess } from '../../utils/toast';

const TITLE = 'Edit document';

function EditDocumentScreen({ navigation, route }) {
    const [changeDocument] = useChangeDocumentMutation();
    async function save(fields) {
        await changeDocument({ id: route.params.id, ...fields }).unwrap();
        toastSuccess('Changes saved');
        return navigation.goBack;
    }
    const renderForm = ({
        title,
        category,
        requiresAck,
        ackDueDay,
        expiresOn,
        employeeId,
        audienceDeptIds,
    }) => (
        <FormScreen
            title={TITLE}
            submit="Save changes"
            schema={documentChangeSchema}
            initialValues={{ title, category, requiresAck, ackDueDay, expiresOn, audience: audienceDeptIds }}
            toInput={({ audience, ...values }) =>
                employeeId ? values : { ...values, audience: { deptIds: audience } }
            }
            onSubmit={save}
        >
            <Card>
                <NameFields />
            </Card>
            {!employeeId && (
                <Card>
                    <FormAudience name="audience" />
                </Card>
            )}
            <Card>
                <ConfirmationFields />
                <ExpiryField />
            </Card>
        </FormScreen>
    );
    return <WithDocument title={TITLE}>{renderForm}</WithDocument>;
}

export default EditDocumentScreen;
