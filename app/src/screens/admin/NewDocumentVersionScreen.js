import { DOCUMENT_NOTE_MAX, newVersionSchema } from '../../../../rules/documents';
import {
    ConfirmationFields,
    ExpiryField,
    PdfField,
    RequestFields,
} from '../../components/documents/DocumentFields';
import { filedFor } from '../../components/documents/LeaverNote';
import UploadForm from '../../components/documents/UploadForm';
import WithDocument from '../../components/documents/WithDocument';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { useAddDocumentVersionMutation } from '../../services/documents.service';
import { toastSuccess } from '../../utils/toast';

/** The expiry date is sent only if it was changed, since a colleague may have changed it meanwhile. */
const toInput = ({ ackDueDay, expiresOn, openedExpiry, ...values }) => ({
    ...values,
    ...((values.reconfirm || values.requiresSignature) && ackDueDay && { ackDueDay }),
    ...(expiresOn !== openedExpiry && { expiresOn }),
});

function NewDocumentVersionScreen({ navigation, route }) {
    const [addVersion] = useAddDocumentVersionMutation();
    async function send(request) {
        const { version, employee } = await addVersion({ id: route.params.id, ...request }).unwrap();
        toastSuccess(employee?.former ? filedFor(employee) : t('Version {version} sent', { version }));
        return navigation.goBack;
    }
    const renderForm = ({ title, version, requiresAck, requiresSignature, expiresOn }) => (
        <UploadForm
            title={t('New version')}
            submit={t('Send new version')}
            schema={newVersionSchema}
            initialValues={{
                files: [],
                reconfirm: true,
                requiresSignature,
                expiresOn,
                openedExpiry: expiresOn,
            }}
            toInput={toInput}
            onSubmit={send}
        >
            <Strip
                icon="history"
                text={t('This replaces version {version} of {title}. Only HR can open earlier versions.', {
                    version,
                    title,
                })}
            />
            <Card>
                <PdfField />
                <FormText
                    name="note"
                    label={t('What changed')}
                    hint={t('Optional. Readers see it above the file.')}
                    limit={DOCUMENT_NOTE_MAX}
                    multiline
                />
            </Card>
            <Card>
                <RequestFields>
                    {requiresAck && (
                        <ConfirmationFields
                            name="reconfirm"
                            label={t('Ask to confirm again')}
                            hint={t('Turn this off for a small fix, and earlier confirmations stand.')}
                        />
                    )}
                </RequestFields>
                <ExpiryField />
            </Card>
        </UploadForm>
    );
    return <WithDocument title={t('New version')}>{renderForm}</WithDocument>;
}

export default NewDocumentVersionScreen;
