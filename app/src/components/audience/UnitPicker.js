import { useState } from 'react';
import { foldText } from '../../../../rules/text';
import { t } from '../../i18n';
import { useUnitsQuery } from '../../services/units.service';
import { toggled } from '../../utils/toggled';
import ChoiceField, { Choice, ChoiceList } from '../common/ChoiceField';
import SearchBox from '../common/SearchBox';
import Loaded from '../ui/Loaded';
import { UNIT_LOOKS } from './unitLooks';
import { useUnitNames } from './useUnitNames';

const MOST_WITHOUT_SEARCH = 6;
const MOST_SHOWN = 100;

function Units({ label, search, units, none, chosen, multiple, onChoose }) {
    const [typed, setTyped] = useState('');
    const matches = units.filter(({ name }) => foldText(name).includes(foldText(typed.trim())));
    const note =
        matches.length > MOST_SHOWN
            ? t('Type a name to see others.')
            : !matches.length && t('None to choose from.');
    return (
        <>
            {units.length > MOST_WITHOUT_SEARCH && (
                <SearchBox label={search} value={typed} onChangeText={setTyped} />
            )}
            <ChoiceList label={label} multiple={multiple} note={note}>
                {!multiple && !typed && (
                    <Choice title={none} checked={chosen.length === 0} onPress={() => onChoose(null)} />
                )}
                {matches.slice(0, MOST_SHOWN).map(({ id, name, memberCount }) => (
                    <Choice
                        key={id}
                        title={name}
                        hint={t('{count, plural, one {# person} other {# people}}', { count: memberCount })}
                        multiple={multiple}
                        checked={chosen.includes(id)}
                        onPress={() => onChoose(id)}
                    />
                ))}
            </ChoiceList>
        </>
    );
}

/**
 * Chooses a department, site or group: an id or null, or with `multiple` a list of ids. `none` says what choosing
 * nothing means. With a `permission`, it offers those that this person may use it for.
 */
function UnitPicker({ kind, multiple, permission, value, onChange, ...field }) {
    const looks = UNIT_LOOKS[kind];
    const { label = multiple ? looks.many : looks.one, none = looks.any, ...rest } = field;
    const chosen = [value ?? []].flat();
    const query = useUnitsQuery({ kind, permission });
    const names = useUnitNames(kind, chosen);
    // A unit that has been removed has no line to untick, so it goes with the next change.
    const known = (ids) => ids.filter((id) => query.currentData.some((unit) => unit.id === id));
    const choose = (close) => (id) => {
        onChange(multiple ? known(toggled(chosen, id)) : id);
        if (!multiple) close();
    };
    return (
        <ChoiceField label={label} text={names?.join(', ') ?? '…'} placeholder={none} {...rest}>
            {(close) => (
                <Loaded query={query}>
                    {(units) => (
                        <Units
                            {...{ label, units, none, chosen, multiple }}
                            search={looks.search}
                            onChoose={choose(close)}
                        />
                    )}
                </Loaded>
            )}
        </ChoiceField>
    );
}

export default UnitPicker;
