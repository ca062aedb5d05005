import { EVERYONE, isEveryone } from '../../../../rules/audiences';
import { t } from '../../i18n';
import { useFirstAudience } from '../audience/audienceWords';
import AudienceSummary from '../audience/AudienceSummary';
import NamesPicker from '../audience/NamesPicker';
import { UNIT_LOOKS } from '../audience/unitLooks';
import UnitPicker from '../audience/UnitPicker';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import Pills from '../ui/Pills';
import { useFormField } from './useFormField';

const scopes = () => [
    { value: true, label: t('Everyone') },
    { value: false, label: t('Chosen people') },
];

// Unticking the last choice must not mean everyone. An empty list is refused, so the form waits.
const UNFINISHED = { ...EVERYONE, employeeIds: [] };

const orNull = (ids) => (ids?.length ? [...ids].sort() : null);

function withList(audience, list, ids) {
    const next = { ...audience, employeeIds: orNull(audience.employeeIds), [list]: orNull(ids) };
    return isEveryone(next) ? UNFINISHED : next;
}

/** Who receives something, as an audience. `permission` is the right by which it is sent. */
function FormAudience({ name, permission, label = t('Audience') }) {
    const { value = EVERYONE, onChange, error } = useFormField(name);
    const mayReachAll = isEveryone(useFirstAudience(permission));
    const listProps = (list) => ({
        permission,
        value: value[list] ?? [],
        onChange: (ids) => onChange(withList(value, list, ids)),
    });
    return (
        <Labelled label={label} error={error}>
            <Stack>
                {(mayReachAll || isEveryone(value)) && (
                    <Pills
                        segments
                        label={label}
                        options={scopes()}
                        value={isEveryone(value)}
                        onChange={(isAll) =>
                            isAll === isEveryone(value) || onChange(isAll ? EVERYONE : UNFINISHED)
                        }
                    />
                )}
                {!isEveryone(value) && (
                    <>
                        {Object.entries(UNIT_LOOKS).map(([kind, { list }]) => (
                            <UnitPicker key={kind} multiple kind={kind} {...listProps(list)} />
                        ))}
                        <NamesPicker {...listProps('employeeIds')} />
                    </>
                )}
                <AudienceSummary audience={value} permission={permission} />
            </Stack>
        </Labelled>
    );
}

export default FormAudience;
