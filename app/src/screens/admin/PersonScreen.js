import { personChangeSchema } from '../../../../rules/people';
import ActionButton from '../../components/common/ActionButton';
import LeaveGuard from '../../components/form/LeaveGuard';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import PersonFields from '../../components/people/PersonFields';
import PersonRow from '../../components/people/PersonRow';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import {
    useChangePersonMutation,
    useDeactivatePersonMutation,
    usePersonQuery,
} from '../../services/people.service';
import { report, toastSuccess } from '../../utils/toast';

function PersonScreen({
    navigation,
    route: {
        params: { id },
    },
}) {
    const [changePerson] = useChangePersonMutation();
    const [deactivatePerson] = useDeactivatePersonMutation();
    async function save(changes) {
        await changePerson({ id, ...changes }).unwrap();
        toastSuccess('Saved');
        navigation.goBack();
    }
    async function deactivate({ fullName }) {
        const question = {
            title: `Deactivate ${fullName}?`,
            message: 'They are signed out everywhere at once. Their posts stay.',
            action: 'Deactivate',
            danger: true,
        };
        if (await confirm(question)) report(deactivatePerson(id), `${fullName} no longer has access`);
    }
    return (
        <Screen title="Person">
            <Loaded query={usePersonQuery(id)}>
                {(person) => (
                    <SchemaForm schema={personChangeSchema} initialValues={person} onSubmit={save}>
                        <Page>
                            <LeaveGuard />
                            <Card flush>
                                <PersonRow person={person} />
                            </Card>
                            <PersonFields />
                            <SubmitButton title="Save changes" />
                            {person.status !== 'deactivated' && (
                                <ActionButton
                                    kind="tinted"
                                    tone="error"
                                    title="Deactivate"
                                    onPress={() => deactivate(person)}
                                />
                            )}
                        </Page>
                    </SchemaForm>
                )}
            </Loaded>
        </Screen>
    );
}

export default PersonScreen;
