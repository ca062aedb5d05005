import { v4 as newId } from 'uuid';
import { unitSchema } from '../../../../rules/people';
import { counted } from '../../../../rules/text';
import { UNIT_LOOKS } from '../../components/audience/unitLooks';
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
    useAddUnitMutation,
    useRemoveUnitMutation,
    useRenameUnitMutation,
    useUnitsQuery,
} from '../../services/units.service';
import { report } from '../../utils/toast';

const SCREENS = {
    Departments: {
        kind: 'department',
        add: 'New department',
        name: 'Department name',
        empty: {
            title: 'No departments yet',
            hint: 'Add them to address announcements and documents to a team.',
        },
    },
    Sites: {
        kind: 'site',
        add: 'New site',
        name: 'Site name',
        empty: {
            title: 'No sites yet',
            hint: 'Add your plants, shops or offices to write to one at a time.',
        },
    },
    Groups: {
        kind: 'group',
        add: 'New group',
        name: 'Group name',
        empty: {
            title: 'No groups yet',
            hint: 'A person can be in several, such as the night shift and first aiders.',
        },
    },
};

const removalOf = (kind, { name, memberCount, formerCount }) => ({
    title: `Remove ${name}?`,
    message: [
        'What was sent to it alone then reaches no one.',
        memberCount > 0 &&
            (kind === 'group'
                ? `It has ${counted(memberCount, 'member')}.`
                : 'Its people must be moved out first.'),
        formerCount > 0 &&
            `It is also taken off the record of ${counted(formerCount, 'deactivated person', 'deactivated people')}.`,
    ]
        .filter(Boolean)
        .join(' '),
    action: 'Remove',
    danger: true,
});

/** A company's departments, sites or groups, by the name of its route. */
function UnitsScreen({ navigation, route }) {
    const { kind, ...words } = SCREENS[route.name];
    const { icon, many } = UNIT_LOOKS[kind];
    const query = useUnitsQuery({ kind });
    const [add] = useAddUnitMutation();
    const [rename] = useRenameUnitMutation();
    const [remove] = useRemoveUnitMutation();
    const askName = (title, unit, save) =>
        ask(title, (close) => (
            <SchemaForm
                schema={unitSchema}
                initialValues={unit}
                onSubmit={(fields) =>
                    save({ kind, ...fields })
                        .unwrap()
                        .then(close)
                }
            >
                <FormText name="name" label={words.name} kind="name" autoFocus submits />
                <SubmitButton title="Save" />
            </SchemaForm>
        ));
    const manage = (unit) =>
        offer(unit.name, [
            {
                title: 'See its people',
                icon: 'users',
                run: () => navigation.navigate('People', { [`${kind}Id`]: unit.id }),
            },
            { title: 'Rename', icon: 'pen', run: () => askName(`Rename ${unit.name}`, unit, rename) },
            {
                title: 'Remove',
                icon: 'trash',
                tone: 'error',
                run: async () =>
                    (await confirm(removalOf(kind, unit))) &&
                    report(remove({ kind, id: unit.id }), `${unit.name} was removed`),
            },
        ]);
    const rowOf = (unit) => (
        <MenuRow
            key={unit.id}
            icon={icon}
            tone="violet"
            title={unit.name}
            hint={counted(unit.memberCount, 'person', 'people')}
            onPress={() => manage(unit)}
        />
    );
    return (
        <Screen
            title={many}
            add={{ label: words.add, onPress: () => askName(words.add, { id: newId() }, add) }}
        >
            <Page onRefresh={query.refetch} style={{ paddingBottom: 88 }}>
                <Loaded query={query}>
                    {(units) =>
                        units.length === 0 ? (
                            <BlankSlate icon={icon} {...words.empty} />
                        ) : (
                            <Card flush>{units.map(rowOf)}</Card>
                        )
                    }
                </Loaded>
            </Page>
        </Screen>
    );
}

export default UnitsScreen;
