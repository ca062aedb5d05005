import { personChangeSchema } from '../../../../rules/people';
import FormScreen from '../../components/form/FormScreen';
import PersonFields from '../../components/people/PersonFields';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useChangePersonMutation, usePersonQuery } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';

const TITLE = 'Edit details';

function EditPersonScreen({ navigation, route }) {
    const { id } = route.params;
    const query = usePersonQuery(id);
    const [changePerson] = useChangePersonMutation();
    // Only what was edited is sent, so that another admin's change to another field stands.
    async function save(fields, values, form) {
        const edited = Object.keys(form.getState().dirtyFields).map((name) => [name, fields[name]]);
        await changePerson({ id, ...Object.fromEntries(edited) }).unwrap();
        toastSuccess('Saved');
        return navigation.goBack;
    }
    return query.currentData ? (
        <FormScreen
            title={TITLE}
            submit="Save changes"
            schema={personChangeSchema}
            initialValues={query.currentData}
            onSubmit={save}
        >
            <PersonFields />
        </FormScreen>
    ) : (
        <Screen title={TITLE}>
            <Loaded query={query} />
        </Screen>
    );
}

export default EditPersonScreen;
