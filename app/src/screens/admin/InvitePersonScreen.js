import { newPersonSchema } from '../../../../rules/people';
import FormScreen from '../../components/form/FormScreen';
import PersonFields from '../../components/people/PersonFields';
import { showCode } from '../../components/people/showCode';
import { useNewId } from '../../hooks/useNewId';
import { useInvitePersonMutation } from '../../services/people.service';

function InvitePersonScreen({ navigation }) {
    const [invitePerson] = useInvitePersonMutation();
    async function invite(person) {
        const invited = await invitePerson(person).unwrap();
        showCode('Invite created', invited);
        return navigation.goBack;
    }
    const initialValues = { id: useNewId(), role: 'employee' };
    return (
        <FormScreen
            title="Invite someone"
            submit="Create invite"
            schema={newPersonSchema}
            initialValues={initialValues}
            onSubmit={invite}
        >
            <PersonFields />
        </FormScreen>
    );
}

export default InvitePersonScreen;
