import { useState } from 'react';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import Pills from '../ui/Pills';
import { SORT_ICONS, directionOf, sortAfter } from './sorts';

function SortField({ columns, value, onChange }) {
    const options = columns.map((column) => ({
        value: column,
        label: column.title,
        icon: SORT_ICONS[directionOf(column, value)],
    }));
    return (
        <Labelled label={t('Sort by')}>
            <Pills
                label={t('Sort by')}
                options={options}
                value={columns.find((column) => directionOf(column, value))}
                onChange={(column) => onChange(sortAfter(column, value))}
            />
        </Labelled>
    );
}

/** Chooses a list's filters and, where no column headings do it, one of the `sortable` columns. */
function FilterSheet({ list, sortable, onDone }) {
    const [values, setValues] = useState({ ...list.filter, sort: list.sort });
    const control = (name) => ({
        value: values[name],
        onChange: (value) => setValues({ ...values, [name]: value ?? undefined }),
    });
    return (
        <>
            {list.filters.map((filter) => (
                <filter.Field key={filter.name} filter={filter} {...control(filter.name)} />
            ))}
            {sortable.length > 0 && <SortField columns={sortable} {...control('sort')} />}
            <ActionButton title={t('Show results')} onPress={() => onDone(values)} />
        </>
    );
}

export default FilterSheet;
