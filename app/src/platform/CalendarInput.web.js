import { useTheme } from '../theme/themed';
import { radius, space } from '../theme/tokens';

function CalendarInput({ label, mode = 'date', value, onChange, invalid }) {
    const { colors, tones } = useTheme();
    return (
        <input
            type={mode}
            aria-label={label}
            aria-invalid={invalid}
            max={mode === 'date' ? '9999-12-31' : undefined}
            value={value ?? ''}
            onChange={(event) => onChange(event.target.value || null)}
            style={{
                ...style,
                background: colors.field,
                color: colors.text,
                borderColor: invalid ? tones.error.ink : colors.outline,
            }}
        />
    );
}

const style = {
    boxSizing: 'border-box',
    width: '100%',
    height: 48,
    padding: `0 ${space.md}px`,
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: radius.field,
    font: '16px system-ui, sans-serif',
};

export default CalendarInput;
