import { personChangeSchema } from '../../../../rules/people';
import FormScreen from '../../components/form/FormScreen';
import { useEdit } from '../../components/form/useEdit';
import PersonFields from '../../components/people/PersonFields';
import { confirm } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useChangePersonMutation, usePersonQuery } from '../../services/people.service';
import { toastSuccess } from '../../utils/toast';

const confirmOwnRole = (role) =>
    confirm({
        title: t('Change your own role?'),
        message: t(
            '{role, select, hr {You become HR at once} other {You become an employee at once}}, and only another admin can change that back.',
            { role },
        ),
        action: t('Change my role'),
        danger: true,
    });

function PersonForm({ person, onSaved }) {
    const isMe = useSession().employee.id === person.id;
    const [changePerson] = useChangePersonMutation();
    const saveChanges = useEdit({ resource: person, inputOf: personChangeSchema.parse });
    async function save(fields) {
        if (isMe && fields.role !== person.role && !(await confirmOwnRole(fields.role))) throw new Error('');
        await saveChanges(fields, (changes) => changePerson({ id: person.id, ...changes }).unwrap());
        toastSuccess(t('Saved'));
        return onSaved;
    }
    return (
        <FormScreen
            title={t('Edit details')}
            submit={t('Save changes')}
            schema={personChangeSchema}
            initialValues={person}
            onSubmit={save}
        >
            <PersonFields />
        </FormScreen>
    );
}

function EditPersonScreen({ navigation, route }) {
    const query = usePersonQuery(route.params.id);
    return query.currentData ? (
        <PersonForm person={query.currentData} onSaved={navigation.goBack} />
    ) : (
        <Screen title={t('Edit details')}>
            <Loaded query={query} />
        </Screen>
    );
}

export default EditPersonScreen;
