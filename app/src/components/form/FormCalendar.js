import CalendarInput from '../../platform/CalendarInput';
import Labelled from '../common/Labelled';
import { useFormField } from './useFormField';

/** A `YYYY-MM-DD` day, or with `mode="time"` an `HH:mm`. */
function FormCalendar({ name, label, hint, mode, style }) {
    const { error, ...field } = useFormField(name);
    return (
        <Labelled label={label} hint={hint} error={error} style={style}>
            <CalendarInput label={label} mode={mode} invalid={Boolean(error)} {...field} />
        </Labelled>
    );
}

export default FormCalendar;
