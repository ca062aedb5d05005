import { newPersonSchema } from '../../../../rules/people';
import FormScreen from '../../components/form/FormScreen';
import InviteCode from '../../components/people/InviteCode';
import PersonFields from '../../components/people/PersonFields';
import { ask } from '../../components/ui/dialogs';
import { useNewId } from '../../hooks/useNewId';
import { useInvitePersonMutation } from '../../services/people.service';

function InvitePersonScreen({ navigation }) {
    const [invitePerson] = useInvitePersonMutation();
    async function invite(person) {
        const { fullName, inviteCode } = await invitePerson(person).unwrap();
        navigation.goBack();
        ask('Invite created', () => <InviteCode fullName={fullName} code={inviteCode} />);
    }
    const initialValues = { id: useNewId(), role: 'employee', departmentId: null };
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
