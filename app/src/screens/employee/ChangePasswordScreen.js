import { passwordChangeSchema } from '../../../../rules/accounts';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { t } from '../../i18n';
import { useChangePasswordMutation } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';

function ChangePasswordScreen({ navigation }) {
    const [changePassword] = useChangePasswordMutation();
    async function save(passwords) {
        await changePassword(passwords).unwrap();
        toastSuccess(t('Password changed'));
        return navigation.goBack;
    }
    return (
        <FormScreen
            title={t('Change password')}
            submit={t('Save password')}
            schema={passwordChangeSchema}
            onSubmit={save}
        >
            <Card>
                <FormText name="currentPassword" label={t('Current password')} kind="password" />
                <FormText name="newPassword" label={t('New password')} kind="newPassword" submits />
            </Card>
            <Strip text={t('You stay signed in here. Your other devices are signed out.')} />
        </FormScreen>
    );
}

export default ChangePasswordScreen;
