import { useLanguages } from '../../hooks/useLanguages';
import ChoiceField, { Choice, ChoiceList } from './ChoiceField';

/** Picks a language's code. `none` is the title of the choice that gives null, where there is one. */
function LanguageField({ value, onChange, none, ...field }) {
    const options = [...(none ? [{ code: null, name: none }] : []), ...useLanguages()];
    const chosen = options.find(({ code }) => code === (value || null));
    return (
        <ChoiceField text={chosen?.name} {...field}>
            {(close) => (
                <ChoiceList label={field.label}>
                    {options.map((option) => (
                        <Choice
                            key={option.name}
                            title={option.name}
                            checked={option === chosen}
                            onPress={() => {
                                close();
                                onChange(option.code);
                            }}
                        />
                    ))}
                </ChoiceList>
            )}
        </ChoiceField>
    );
}

export default LanguageField;
