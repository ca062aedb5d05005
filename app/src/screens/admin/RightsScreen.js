import { grantsSchema } from '../../../../rules/people';
import UnitPicker from '../../components/audience/UnitPicker';
import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import FormScreen from '../../components/form/FormScreen';
import { useFormField } from '../../components/form/useFormField';
import Card from '../../components/ui/Card';
import { offer } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { RIGHT_LOOKS } from '../../config/labels';
import { t } from '../../i18n';
import { usePersonQuery, useSetGrantsMutation } from '../../services/people.service';
import { space } from '../../theme/tokens';
import { toastSuccess } from '../../utils/toast';

const LISTS = { site: 'siteIds', department: 'deptIds' };

function GrantCard({ grant, onChange, onRemove }) {
    const { label, hint, icon, tone } = RIGHT_LOOKS[grant.permission];
    const remove = (
        <ActionButton
            small
            kind="plain"
            tone="error"
            title={t('Remove')}
            label={t('Remove the right: {label}', { label })}
            onPress={onRemove}
        />
    );
    return (
        <Card flush>
            <MenuRow icon={icon} tone={tone} title={label} hint={hint} trailing={remove} />
            <Stack style={{ padding: space.lg }}>
                {Object.entries(LISTS).map(([kind, list]) => (
                    <UnitPicker
                        key={kind}
                        multiple
                        kind={kind}
                        value={grant[list]}
                        onChange={(ids) => onChange({ ...grant, [list]: ids.length > 0 ? ids : null })}
                    />
                ))}
                {!grant.siteIds && !grant.deptIds && (
                    <Strip tone="warning" text={t('This holds for the whole company.')} />
                )}
            </Stack>
        </Card>
    );
}

function Grants({ person }) {
    const { value: grants, onChange } = useFormField('grants');
    const add = () =>
        offer(
            t('Give a right'),
            Object.entries(RIGHT_LOOKS).map(([permission, { label, ...look }]) => ({
                ...look,
                title: label,
                run: () =>
                    onChange([
                        ...grants,
                        { permission, siteIds: person.siteId && [person.siteId], deptIds: null },
                    ]),
            })),
        );
    return (
        <>
            <Strip
                text={t(
                    '{name} sees only the tools for these rights, and in them only the people of the chosen sites and departments.',
                    { name: person.fullName },
                )}
            />
            {grants.map((grant, at) => (
                <GrantCard
                    key={`${at} ${grant.permission}`}
                    grant={grant}
                    onChange={(changed) => onChange(grants.map((one) => (one === grant ? changed : one)))}
                    onRemove={() => onChange(grants.filter((one) => one !== grant))}
                />
            ))}
            <ActionButton kind="tinted" icon="plus" title={t('Give a right')} onPress={add} />
        </>
    );
}

function RightsScreen({ navigation, route }) {
    const { id } = route.params;
    const query = usePersonQuery(id, { refetchOnMountOrArgChange: true });
    const [setGrants] = useSetGrantsMutation();
    async function save({ grants }) {
        await setGrants({ id, grants }).unwrap();
        toastSuccess(t('Saved'));
        return navigation.goBack;
    }
    const person = query.currentData;
    return person ? (
        <FormScreen
            title={t('Rights')}
            submit={t('Save rights')}
            schema={grantsSchema}
            initialValues={{ grants: person.grants }}
            onSubmit={save}
        >
            <Grants person={person} />
        </FormScreen>
    ) : (
        <Screen title={t('Rights')}>
            <Loaded query={query} />
        </Screen>
    );
}

export default RightsScreen;
