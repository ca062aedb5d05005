import { countersignSchema } from '../../../../rules/signatures';
import SignatureForm from '../../components/signatures/SignatureForm';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { useCountersignMutation, useSignatureQuery } from '../../services/signatures.service';
import { toastSuccess } from '../../utils/toast';

function CountersignScreen({ navigation, route }) {
    const { id } = route.params;
    const query = useSignatureQuery(id);
    const [countersign] = useCountersignMutation();
    async function send(input) {
        await countersign({ id, ...input }).unwrap();
        toastSuccess(t('Countersigned'));
        return navigation.goBack;
    }
    if (!query.currentData)
        return (
            <Screen title={t('Countersign')}>
                <Loaded query={query} />
            </Screen>
        );
    const { title, version, employee } = query.currentData;
    const hint = t('Version {version}, signed by {name}', { version, name: employee.fullName });
    return (
        <SignatureForm
            title={t('Countersign')}
            about={{ title, hint }}
            schema={countersignSchema}
            onSubmit={send}
        />
    );
}

export default CountersignScreen;
