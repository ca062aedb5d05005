import { useState } from 'react';
import { shiftDay } from '../../../../rules/days';
import { dayField } from '../../../../rules/fields';
import { t } from '../../i18n';
import CalendarInput from '../../platform/CalendarInput';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';

/** A day that is being typed passes through values that are no choice yet. */
function DayInput({ day, today, onChange }) {
    const [typed, setTyped] = useState(null);
    function change(value) {
        const isChoice = dayField.safeParse(value).success && value <= today;
        setTyped(isChoice ? null : { value, over: day });
        if (isChoice) onChange(value);
    }
    const isTyping = typed?.over === day;
    return (
        <CalendarInput
            label={t('Day')}
            value={isTyping ? typed.value : day}
            invalid={isTyping}
            onChange={change}
        />
    );
}

/** Chooses a day up to `today`, from a calendar or a step at a time. */
const DayStepper = ({ day, today, onChange }) => (
    <Stack row gap="sm">
        <RoundButton
            icon="chevron-left"
            label={t('Day before')}
            onPress={() => onChange(shiftDay(day, -1))}
        />
        <Stack fill>
            <DayInput day={day} today={today} onChange={onChange} />
        </Stack>
        <RoundButton
            icon="chevron-right"
            label={t('Day after')}
            disabled={day >= today}
            onPress={() => onChange(shiftDay(day, 1))}
        />
    </Stack>
);

export default DayStepper;
