import { dayIn, shiftDay } from '../../../../rules/days';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import CalendarInput from '../../platform/CalendarInput';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import { useFormField } from './useFormField';
import Pills from '../ui/Pills';

/** An optional `{ day, time }` on the company's clocks. `choices` name having none and having one. */
function FormMoment({ name, label, choices, daysAhead }) {
    const { value, onChange, error } = useFormField(name);
    const { timeZone } = useSession().employee.company;
    const suggested = () => ({ day: shiftDay(dayIn(timeZone, Date.now()), daysAhead), time: '09:00' });
    const input = (part, mode) => (
        <Stack fill>
            <CalendarInput
                label={`${label}: ${part}`}
                mode={mode}
                invalid={Boolean(error)}
                value={value[part]}
                onChange={(chosen) => onChange({ ...value, [part]: chosen })}
            />
        </Stack>
    );
    return (
        <Labelled
            label={label}
            error={error}
            hint={value && t('In the company’s time zone, {timeZone}.', { timeZone })}
        >
            <Pills
                segments
                label={label}
                options={choices.map((choice, index) => ({ value: index > 0, label: choice }))}
                value={Boolean(value)}
                onChange={(isSet) => onChange(isSet ? (value ?? suggested()) : null)}
            />
            {value && (
                <Stack row gap="sm">
                    {input('day', 'date')}
                    {input('time', 'time')}
                </Stack>
            )}
        </Labelled>
    );
}

export default FormMoment;
