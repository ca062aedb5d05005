import { v4 as newId } from 'uuid';
import { unitSchema } from '../../../../rules/people';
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
import { t, worded } from '../../i18n';
import {
    useAddUnitMutation,
    useRemoveUnitMutation,
    useRenameUnitMutation,
    useUnitsQuery,
} from '../../services/units.service';
import { report } from '../../utils/toast';

const SCREENS = worded(() => ({
    Departments: {
        kind: 'department',
        add: t('New department'),
        name: t('Department name'),
        empty: {
            title: t('No departments yet'),
            hint: t('Add them to address announcements and documents to a team.'),
        },
    },
    Sites: {
        kind: 'site',
        add: t('New site'),
        name: t('Site name'),
        empty: {
            title: t('No sites yet'),
            hint: t('Add your plants, shops or offices to write to one at a time.'),
        },
    },
    Groups: {
        kind: 'group',
        add: t('New group'),
        name: t('Group name'),
        empty: {
            title: t('No groups yet'),
            hint: t('A person can be in several, such as the night shift and first aiders.'),
        },
    },
}));

const removalOf = (kind, { name, memberCount, formerCount }) => ({
    title: t('Remove {name}?', { name }),
    message: [
        t('What was sent to it alone then reaches no one.'),
        memberCount > 0 &&
            (kind === 'group'
                ? t('It has {count, plural, one {# member} other {# members}}.', { count: memberCount })
                : t('Its people must be moved out first.')),
        formerCount > 0 &&
            t(
                'It is also taken off the record of {count, plural, one {# deactivated person} other {# deactivated people}}.',
                { count: formerCount },
            ),
    ]
        .filter(Boolean)
        .join(' '),
    action: t('Remove'),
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
                <SubmitButton title={t('Save')} />
            </SchemaForm>
        ));
    const manage = (unit) =>
        offer(unit.name, [
            {
                title: t('See its people'),
                icon: 'users',
                run: () => navigation.navigate('People', { [`${kind}Id`]: unit.id }),
            },
            {
                title: t('Rename'),
                icon: 'pen',
                run: () => askName(t('Rename {name}', { name: unit.name }), unit, rename),
            },
            {
                title: t('Remove'),
                icon: 'trash',
                tone: 'error',
                run: async () =>
                    (await confirm(removalOf(kind, unit))) &&
                    report(remove({ kind, id: unit.id }), t('{name} was removed', { name: unit.name })),
            },
        ]);
    const rowOf = (unit) => (
        <MenuRow
            key={unit.id}
            icon={icon}
            tone="violet"
            title={unit.name}
            hint={t('{count, plural, one {# person} other {# people}}', { count: unit.memberCount })}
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
