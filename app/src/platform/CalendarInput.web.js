import { colors, radius, space, tones } from '../theme/tokens';

const CalendarInput = ({ label, mode = 'date', value, onChange, invalid }) => (
    <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{ ...style, borderColor: invalid ? tones.error.ink : colors.outline }}
    />
);

const style = {
    boxSizing: 'border-box',
    width: '100%',
    height: 48,
    padding: `0 ${space.md}px`,
    borderWidth: 1,
    borderStyle: 'solid',
    borderRadius: radius.field,
    background: colors.field,
    color: colors.text,
    font: '16px system-ui, sans-serif',
};

export default CalendarInput;
