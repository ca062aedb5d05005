import { t } from '../../i18n';
import { usePersonQuery } from '../../services/people.service';
import Labelled from '../common/Labelled';
import PickerBox from '../common/PickerBox';
import { choosePerson } from '../people/choosePerson';
import { useFormField } from './useFormField';

/** The id of one person, found by search among those over whom the user holds `permission`. */
function FormPerson({ name, label, hint, permission }) {
    const { value, onChange, error } = useFormField(name);
    const { currentData: person } = usePersonQuery(value, { skip: !value });
    async function choose() {
        const chosen = await choosePerson(label, { permission });
        if (chosen) onChange(chosen.id);
    }
    const text = value && person && `${person.fullName} · ${person.employeeNumber}`;
    return (
        <Labelled label={label} hint={hint} error={error}>
            <PickerBox
                label={label}
                text={text}
                placeholder={t('Choose a person')}
                invalid={Boolean(error)}
                onPress={choose}
            />
        </Labelled>
    );
}

export default FormPerson;
