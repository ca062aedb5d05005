import { passwordChangeSchema } from '../../../../rules/accounts';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useChangePasswordMutation } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';

function ChangePasswordScreen({ navigation }) {
    const [changePassword] = useChangePasswordMutation();
    async function save(passwords) {
        await changePassword(passwords).unwrap();
        toastSuccess('Password changed');
        return navigation.goBack;
    }
    return (
        <FormScreen
            title="Change password"
            submit="Save password"
            schema={passwordChangeSchema}
            onSubmit={save}
        >
            <Card>
                <FormText name="currentPassword" label="Current password" kind="password" />
                <FormText name="newPassword" label="New password" kind="newPassword" submits />
            </Card>
            <Strip text="You stay signed in here. Your other devices are signed out." />
        </FormScreen>
    );
}

export default ChangePasswordScreen;
