import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import CalendarInput from '../../platform/CalendarInput';
import Labelled from '../common/Labelled';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import { useFormField } from './useFormField';

/** A `YYYY-MM-DD` day. An `optional` one can be cleared, which a phone's own picker does not offer. */
function FormCalendar({ name, label, hint, optional }) {
    const { error, ...field } = useFormField(name);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <Stack row gap="sm" style={styles.row}>
                <Stack fill>
                    <CalendarInput label={label} invalid={Boolean(error)} {...field} />
                </Stack>
                {Boolean(optional && field.value) && (
                    <RoundButton
                        icon="times"
                        label={t('Clear {label}', { label })}
                        onPress={() => field.onChange(null)}
                        style={styles.clear}
                    />
                )}
            </Stack>
        </Labelled>
    );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, clear: { marginTop: 2 } });

export default FormCalendar;
