import { useState } from 'react';
import { PERSON_STATUS_LOOKS, ROLE_LOOKS, optionsOf } from '../../config/labels';
import { UNIT_LOOKS } from '../audience/unitLooks';
import UnitPicker from '../audience/UnitPicker';
import { useUnitNames } from '../audience/useUnitNames';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import RoundButton from '../common/RoundButton';
import SearchBox from '../common/SearchBox';
import Stack from '../common/Stack';
import { ask } from '../ui/dialogs';
import Pills from '../ui/Pills';

const ANY = { value: undefined, label: 'Any' };
const KINDS = Object.keys(UNIT_LOOKS);
const CHOICES = {
    status: { label: 'Status', options: optionsOf(PERSON_STATUS_LOOKS) },
    role: { label: 'Role', options: optionsOf(ROLE_LOOKS) },
    hasRights: { label: 'Rights', options: [{ value: 'true', label: 'Has rights over others' }] },
};

export const PEOPLE_FILTERS = [...Object.keys(CHOICES), ...KINDS.map((kind) => `${kind}Id`)];

function FilterSheet({ initial, onDone }) {
    const [filter, setFilter] = useState(initial);
    const control = (name) => ({
        value: filter[name],
        onChange: (value) => setFilter({ ...filter, [name]: value ?? undefined }),
    });
    return (
        <>
            {Object.entries(CHOICES).map(([name, { label, options }]) => (
                <Labelled key={name} label={label}>
                    <Pills label={label} options={[ANY, ...options]} {...control(name)} />
                </Labelled>
            ))}
            {KINDS.map((kind) => (
                <UnitPicker key={kind} kind={kind} {...control(`${kind}Id`)} />
            ))}
            <ActionButton title="Show people" onPress={() => onDone(filter)} />
        </>
    );
}

function Chip({ name, value, onRemove }) {
    const choice = CHOICES[name];
    const [unit] = useUnitNames(name.replace(/Id$/, ''), choice ? [] : [value]) ?? [];
    const title = unit ?? choice?.options.find((option) => option.value === value)?.label ?? '…';
    return (
        <ActionButton
            small
            kind="tinted"
            icon="times"
            title={title}
            label={`Remove the filter ${title}`}
            onPress={onRemove}
        />
    );
}

/** The search box, the filter button, and a removable chip for each filter. `onChange` gets those that changed. */
function PeopleFilters({ box, filter, onChange }) {
    const chosen = PEOPLE_FILTERS.filter((name) => filter[name]);
    async function choose() {
        const next = await ask('Filter people', (answer) => <FilterSheet initial={filter} onDone={answer} />);
        if (next) onChange(next);
    }
    return (
        <Stack>
            <Stack row gap="sm">
                <Stack fill>
                    <SearchBox label="Search people" {...box} />
                </Stack>
                <RoundButton
                    icon="filter"
                    label="Filter people"
                    color={chosen.length > 0 ? 'primary' : 'label'}
                    onPress={choose}
                />
            </Stack>
            {chosen.length > 0 && (
                <Stack row wrap gap="sm">
                    {chosen.map((name) => (
                        <Chip
                            key={name}
                            name={name}
                            value={filter[name]}
                            onRemove={() => onChange({ [name]: undefined })}
                        />
                    ))}
                </Stack>
            )}
        </Stack>
    );
}

export default PeopleFilters;
