import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import PickerBox from '../components/common/PickerBox';
import { dayLabel } from '../utils/dates';

const MODES = {
    date: { pattern: 'yyyy-MM-dd', read: parseISO, show: dayLabel, icon: 'calendar-alt', display: 'inline' },
    time: {
        pattern: 'HH:mm',
        read: (time) => parseISO(`2000-01-01T${time}`),
        show: String,
        icon: 'clock',
        display: 'spinner',
    },
};

/** Picks a `YYYY-MM-DD` day, or with `mode="time"` an `HH:mm`. Neither is an instant, so no time zone shifts it. */
function CalendarInput({ label, mode = 'date', value, onChange, invalid }) {
    const [isOpen, setOpen] = useState(false);
    const { pattern, read, show, icon, display } = MODES[mode];
    const picker = {
        mode,
        value: value ? read(value) : new Date(),
        onValueChange: (event, date) => onChange(lightFormat(date, pattern)),
    };
    function open() {
        if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
        // iOS reports nothing for the value that it opens on.
        if (!value) onChange(lightFormat(picker.value, pattern));
        return setOpen(!value || !isOpen);
    }
    return (
        <>
            <PickerBox
                label={label}
                icon={icon}
                text={value && show(value)}
                placeholder={`Choose a ${mode}`}
                invalid={invalid}
                onPress={open}
            />
            {Boolean(isOpen && value) && (
                <DateTimePicker {...picker} display={display} themeVariant="light" />
            )}
        </>
    );
}

export default CalendarInput;
