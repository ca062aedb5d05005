import { periodLabel } from './titles';
import Labelled from '../common/Labelled';
import PickerBox from '../common/PickerBox';
import { useFormField } from '../form/useFormField';
import { chooseMonth } from './chooseMonth';

/** An optional `{ year, month }`. `none` says what having none means. */
function FormMonth({ name, label, hint, none }) {
    const { value, onChange } = useFormField(name);
    async function choose() {
        const period = await chooseMonth(label, { current: value, none });
        if (period !== undefined) onChange(period);
    }
    return (
        <Labelled label={label} hint={hint}>
            <PickerBox
                label={label}
                icon="calendar-alt"
                text={value && periodLabel(value)}
                placeholder={none}
                onPress={choose}
            />
        </Labelled>
    );
}

export default FormMonth;
