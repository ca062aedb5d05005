import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import CalendarInput from '../../platform/CalendarInput';
import { usePeopleInfiniteQuery, usePersonQuery } from '../../services/people.service';
import { UNIT_LOOKS } from '../audience/unitLooks';
import UnitPicker from '../audience/UnitPicker';
import { useUnitNames } from '../audience/useUnitNames';
import ChoiceField from '../common/ChoiceField';
import Labelled from '../common/Labelled';
import PeopleFound from '../people/PeopleFound';
import Pills from '../ui/Pills';

/*
 * A filter has the `name` of its parameter, a `Field` that chooses its value, and `useText(filter, value)`,
 * which words a chosen value.
 */

const OptionsField = ({ filter: { label, options }, ...control }) => (
    <Labelled label={label}>
        <Pills label={label} options={[{ value: undefined, label: t('Any') }, ...options]} {...control} />
    </Labelled>
);

const optionText = ({ options }, value) => options.find((option) => option.value === value)?.label;

/** One of `options`, each `{ value, label }` with a string for its value. */
export const choiceFilter = (name, label, options) => ({
    name,
    label,
    options,
    Field: OptionsField,
    useText: optionText,
});

const UnitField = ({ filter: { kind, permission }, ...control }) => (
    <UnitPicker kind={kind} permission={permission} {...control} />
);

const useUnitText = ({ kind }, id) => useUnitNames(kind, [id])?.[0];

/** A `site`, `department` or `group`, as `siteId` and so on. */
export const unitFilter = (kind, permission) => ({
    name: `${kind}Id`,
    label: UNIT_LOOKS[kind].one,
    kind,
    permission,
    Field: UnitField,
    useText: useUnitText,
});

const DayField = ({ filter: { label }, ...control }) => (
    <Labelled label={label}>
        <CalendarInput label={label} {...control} />
    </Labelled>
);

const dayText = ({ label }, day) =>
    t('{label}: {value}', { label, value: Date.parse(day) ? dayLabel(day) : day });

export const dayFilter = (name, label) => ({ name, label, Field: DayField, useText: dayText });

function PersonSearch({ permission, onChoose }) {
    const { q, box } = useSearch();
    const query = usePeopleInfiniteQuery({ permission, q, limit: 5 });
    return <PeopleFound box={box} query={query} onChoose={onChoose} />;
}

const usePersonName = (id) => usePersonQuery(id, { skip: !id }).currentData?.fullName;

function PersonField({ filter: { label, permission }, value, onChange }) {
    const choose = (close) => (person) => {
        onChange(person.id);
        close();
    };
    return (
        <ChoiceField label={label} text={usePersonName(value)} placeholder={t('Anyone')}>
            {(close) => <PersonSearch permission={permission} onChoose={choose(close)} />}
        </ChoiceField>
    );
}

const usePersonText = ({ label }, id) => t('{label}: {value}', { label, value: usePersonName(id) ?? '…' });

/** One of the people over whom the viewer holds `permission`. */
export const personFilter = (name, label, permission) => ({
    name,
    label,
    permission,
    Field: PersonField,
    useText: usePersonText,
});
