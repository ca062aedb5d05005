import { useState } from 'react';
import { REPEATABLE_FIELDS, ROSTER_FIELDS } from '../../../../rules/roster';
import { t } from '../../i18n';
import { factsLabel, listLabel } from '../../i18n/formats';
import { Choice } from '../common/ChoiceField';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import { ask } from '../ui/dialogs';
import MenuRow from '../ui/MenuRow';
import Strip from '../ui/Strip';
import Tag from '../ui/Tag';
import TitledGroup from '../ui/TitledGroup';
import { fieldNames } from './fieldNames';

const nameOf = (field) => (field ? fieldNames()[field] : t('Not used'));

/** An import's `columns`, once the column `title` is taken for `field`. */
function columnsWith(table, title, field) {
    const fieldOf = (column) => {
        if (column.title === title) return field;
        return column.field === field && !REPEATABLE_FIELDS.includes(field) ? null : column.field;
    };
    const titlesOf = (own) => table.filter((column) => fieldOf(column) === own).map((column) => column.title);
    return Object.fromEntries(ROSTER_FIELDS.map((own) => [own, titlesOf(own)]));
}

const askField = ({ title, field }) =>
    ask(t('What is in “{title}”?', { title }), (answer) => (
        <Stack gap="none" role="radiogroup" aria-label={title}>
            {[null, ...ROSTER_FIELDS].map((own) => (
                <Choice key={own} title={nameOf(own)} checked={own === field} onPress={() => answer(own)} />
            ))}
        </Stack>
    ));

/** Which of a file's columns is taken for what. `onChange` gets the `columns` to read it with. */
function RosterColumns({ report: { table, missing }, disabled, onChange }) {
    const [showsAll, setShowsAll] = useState(missing.length > 0);
    const unused = table.filter(({ field }) => !field);
    const shown = showsAll || missing.length > 0 ? table : table.filter(({ field }) => field);
    async function change(column) {
        const field = await askField(column);
        if (field !== undefined && field !== column.field) onChange(columnsWith(table, column.title, field));
    }
    return (
        <>
            {missing.length > 0 && (
                <Strip
                    tone="warning"
                    text={
                        table.length > 0
                            ? t('Choose a column for: {fields}', { fields: listLabel(missing.map(nameOf)) })
                            : t('This file has no table.')
                    }
                />
            )}
            {table.length > 0 && (
                <TitledGroup flush title={t('Columns')} icon="table">
                    {shown.map((column) => (
                        <MenuRow
                            key={column.title}
                            title={column.title}
                            hint={factsLabel(column.samples)}
                            disabled={disabled}
                            onPress={() => change(column)}
                            trailing={
                                <>
                                    <Tag
                                        label={nameOf(column.field)}
                                        tone={column.field ? 'primary' : 'neutral'}
                                    />
                                    <Icon name="chevron-down" size={13} color="outline" />
                                </>
                            }
                        />
                    ))}
                    {shown.length < table.length && (
                        <MenuRow
                            title={t('{count, plural, one {# column is} other {# columns are}} not used', {
                                count: unused.length,
                            })}
                            hint={factsLabel(unused.map(({ title }) => title))}
                            onPress={() => setShowsAll(true)}
                        />
                    )}
                </TitledGroup>
            )}
        </>
    );
}

export default RosterColumns;
