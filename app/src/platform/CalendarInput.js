import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ActionButton from '../components/common/ActionButton';
import PickerBox from '../components/common/PickerBox';
import Dialog from '../components/ui/Dialog';
import { spoken, t } from '../i18n';
import { dayLabel } from '../i18n/formats';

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
    const [marked, setMarked] = useState(null);
    const { pattern, read, show, icon, display } = MODES[mode];
    function choose(date) {
        onChange(lightFormat(date, pattern));
        setOpen(false);
    }
    function open() {
        const start = value ? read(value) : new Date();
        if (Platform.OS === 'android')
            return DateTimePickerAndroid.open({
                mode,
                value: start,
                firstDayOfWeek: spoken().firstDay % 7,
                positiveButton: { label: t('Done') },
                negativeButton: { label: t('Cancel') },
                onValueChange: (event, date) => choose(date),
            });
        setMarked(start);
        return setOpen(true);
    }
    return (
        <>
            <PickerBox
                label={label}
                icon={icon}
                text={value && show(value)}
                placeholder={mode === 'time' ? t('Choose a time') : t('Choose a date')}
                invalid={invalid}
                onPress={open}
            />
            {/* iOS draws its picker about 330 points wide, which no column of a form has room for. */}
            {marked && (
                <Dialog visible={isOpen} title={label} onClose={() => setOpen(false)}>
                    <DateTimePicker
                        mode={mode}
                        value={marked}
                        display={display}
                        locale={spoken().locale}
                        onValueChange={(event, date) => setMarked(date)}
                        style={styles.picker}
                    />
                    <ActionButton title={t('Done')} onPress={() => choose(marked)} />
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export default CalendarInput;
