import { useState } from 'react';
import { PERSON_STATUS_LOOKS, ROLE_LOOKS, optionsOf } from '../../config/labels';
import { useDepartmentsQuery } from '../../services/people.service';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import RoundButton from '../common/RoundButton';
import SearchBox from '../common/SearchBox';
import Stack from '../common/Stack';
import { ask } from '../ui/dialogs';
import Pills from '../ui/Pills';

const ANY = { value: undefined, label: 'Any' };

const groupsFor = (departments) => [
    { name: 'status', label: 'Status', options: optionsOf(PERSON_STATUS_LOOKS) },
    { name: 'role', label: 'Role', options: optionsOf(ROLE_LOOKS) },
    {
        name: 'departmentId',
        label: 'Department',
        options: departments.map(({ id, name }) => ({ value: id, label: name })),
    },
];

function FilterSheet({ groups, initial, onDone }) {
    const [filter, setFilter] = useState(initial);
    return (
        <>
            {groups.map(({ name, label, options }) => (
                <Labelled key={name} label={label}>
                    <Pills
                        label={label}
                        options={[ANY, ...options]}
                        value={filter[name]}
                        onChange={(value) => setFilter({ ...filter, [name]: value })}
                    />
                </Labelled>
            ))}
            <ActionButton title="Show people" onPress={() => onDone(filter)} />
        </>
    );
}

/** The search box, the filter button, and a removable chip for each filter. `onChange` gets those that changed. */
function PeopleFilters({ box, filter, onChange }) {
    const groups = groupsFor(useDepartmentsQuery().data ?? []);
    const chosen = groups.filter(({ name }) => filter[name]);
    async function choose() {
        const next = await ask('Filter people', (answer) => (
            <FilterSheet groups={groups} initial={filter} onDone={answer} />
        ));
        if (next) onChange(next);
    }
    const chipFor = ({ name, label, options }) => {
        const title = options.find(({ value }) => value === filter[name])?.label ?? label;
        const remove = () => onChange({ [name]: undefined });
        return (
            <ActionButton
                key={name}
                small
                kind="tinted"
                icon="times"
                title={title}
                label={`Remove the filter ${title}`}
                onPress={remove}
            />
        );
    };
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
                    {chosen.map(chipFor)}
                </Stack>
            )}
        </Stack>
    );
}

export default PeopleFilters;
