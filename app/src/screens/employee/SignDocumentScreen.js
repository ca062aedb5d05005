import { signSchema } from '../../../../rules/signatures';
import WithDocument from '../../components/documents/WithDocument';
import SignatureForm from '../../components/signatures/SignatureForm';
import { t } from '../../i18n';
import { useSignMutation } from '../../services/signatures.service';
import { toastSuccess } from '../../utils/toast';

/** It signs the version that was read, which its address names, and never one that arrives meanwhile. */
function SignDocumentScreen({ navigation, route }) {
    const { id } = route.params;
    const version = Number(route.params.version);
    const [sign] = useSignMutation();
    async function send(input) {
        await sign({ id, ...input }).unwrap();
        toastSuccess(t('Signed'));
        return () => navigation.popTo('Document', { id });
    }
    return (
        <WithDocument title={t('Sign')}>
            {({ title }) => (
                <SignatureForm
                    title={t('Sign')}
                    about={{ title, hint: t('Version {version}', { version }) }}
                    fields={{ version }}
                    schema={signSchema}
                    onSubmit={send}
                />
            )}
        </WithDocument>
    );
}

export default SignDocumentScreen;
