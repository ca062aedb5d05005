import { v4 as newId } from 'uuid';
import { unitSchema } from '../../../../rules/people';
import { counted } from '../../../../rules/text';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import BlankSlate from '../../components/ui/BlankSlate';
import Card from '../../components/ui/Card';
import { ask, confirm, offer } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import {
    useAddDepartmentMutation,
    useDepartmentsQuery,
    useRemoveDepartmentMutation,
    useRenameDepartmentMutation,
} from '../../services/people.service';
import { report } from '../../utils/toast';

const askName = (title, department, save) =>
    ask(title, (close) => (
        <SchemaForm
            schema={unitSchema}
            initialValues={department}
            onSubmit={(fields) => save(fields).unwrap().then(close)}
        >
            <FormText name="name" label="Department name" kind="name" autoFocus submits />
            <SubmitButton title="Save" />
        </SchemaForm>
    ));

const removalOf = ({ name }) => ({
    title: `Remove ${name}?`,
    message: 'What was sent to it alone then reaches no one. A department must be empty to be removed.',
    action: 'Remove',
    danger: true,
});

function DepartmentsScreen({ navigation }) {
    const query = useDepartmentsQuery();
    const [add] = useAddDepartmentMutation();
    const [rename] = useRenameDepartmentMutation();
    const [remove] = useRemoveDepartmentMutation();
    const manage = (department) =>
        offer(department.name, [
            {
                title: 'See its people',
                icon: 'users',
                run: () => navigation.navigate('People', { departmentId: department.id }),
            },
            { title: 'Rename', icon: 'pen', run: () => askName('Rename department', department, rename) },
            {
                title: 'Remove',
                icon: 'trash',
                tone: 'error',
                run: async () =>
                    (await confirm(removalOf(department))) &&
                    report(remove(department.id), 'Department removed'),
            },
        ]);
    return (
        <Screen
            title="Departments"
            add={{ label: 'New department', onPress: () => askName('New department', { id: newId() }, add) }}
        >
            <Page onRefresh={query.refetch} style={{ paddingBottom: 88 }}>
                <Loaded query={query}>
                    {(departments) =>
                        departments.length === 0 ? (
                            <BlankSlate
                                icon="sitemap"
                                title="No departments yet"
                                hint="Add them to address announcements and documents to a team."
                            />
                        ) : (
                            <Card flush>
                                {departments.map((department) => (
                                    <MenuRow
                                        key={department.id}
                                        icon="sitemap"
                                        tone="violet"
                                        title={department.name}
                                        hint={counted(department.memberCount, 'person', 'people')}
                                        onPress={() => manage(department)}
                                    />
                                ))}
                            </Card>
                        )
                    }
                </Loaded>
            </Page>
        </Screen>
    );
}

export default DepartmentsScreen;
