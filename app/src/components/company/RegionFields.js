import { useState } from 'react';
import { foldText } from '../../../../rules/text';
import { t } from '../../i18n';
import { useSettingChoicesQuery } from '../../services/company.service';
import ChoiceField, { Choice, ChoiceList } from '../common/ChoiceField';
import SearchBox from '../common/SearchBox';
import { useFormField } from '../form/useFormField';
import Loaded from '../ui/Loaded';

function SearchedOptions({ label, options, value, onChoose }) {
    const [search, setSearch] = useState('');
    const found = options.filter(({ title }) => foldText(title).includes(foldText(search.trim())));
    return (
        <>
            <SearchBox autoFocus label={t('Search')} value={search} onChangeText={setSearch} />
            <ChoiceList label={label} note={found.length === 0 && t('Nothing found')}>
                {found.map(({ code, title }) => (
                    <Choice
                        key={code}
                        title={title}
                        checked={code === value}
                        onPress={() => onChoose(code)}
                    />
                ))}
            </ChoiceList>
        </>
    );
}

/** A form's field that is chosen from one of the server's lists, which `optionsOf` turns into `{ code, title }`. */
function ListedField({ name, optionsOf, ...labels }) {
    const { value, onChange, error } = useFormField(name);
    const query = useSettingChoicesQuery();
    const chosen = query.data && optionsOf(query.data).find(({ code }) => code === value);
    return (
        <ChoiceField text={chosen?.title ?? value} placeholder={t('Choose')} error={error} {...labels}>
            {(close) => (
                <Loaded query={query}>
                    {(choices) => (
                        <SearchedOptions
                            label={labels.label}
                            options={optionsOf(choices)}
                            value={value}
                            onChoose={(code) => {
                                close();
                                onChange(code);
                            }}
                        />
                    )}
                </Loaded>
            )}
        </ChoiceField>
    );
}

const zonesOf = ({ timeZones }) => timeZones.map((code) => ({ code, title: code.replaceAll('_', ' ') }));
const currenciesOf = ({ currencies }) =>
    currencies.map(({ code, name }) => ({ code, title: `${code} · ${name}` }));

/** The `timeZone` and `currency` of a form. */
const RegionFields = () => (
    <>
        <ListedField
            name="timeZone"
            label={t('Time zone')}
            hint={t('Days and schedules follow it.')}
            optionsOf={zonesOf}
        />
        <ListedField
            name="currency"
            label={t('Currency')}
            hint={t('New payslips are in it.')}
            optionsOf={currenciesOf}
        />
    </>
);

export default RegionFields;
