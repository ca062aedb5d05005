import { newPersonSchema } from '../../../../rules/people';
import FormScreen from '../../components/form/FormScreen';
import PersonFields from '../../components/people/PersonFields';
import { showCode } from '../../components/people/showCode';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { useInvitePersonMutation } from '../../services/people.service';

function InvitePersonScreen({ navigation }) {
    const [invitePerson] = useInvitePersonMutation();
    async function invite(person) {
        const invited = await invitePerson(person).unwrap();
        showCode(t('Invite created'), invited);
        return navigation.goBack;
    }
    const initialValues = { id: useNewId(), role: 'employee' };
    return (
        <FormScreen
            title={t('Invite someone')}
            submit={t('Create invite')}
            schema={newPersonSchema}
            initialValues={initialValues}
            onSubmit={invite}
        >
            <PersonFields />
        </FormScreen>
    );
}

export default InvitePersonScreen;
