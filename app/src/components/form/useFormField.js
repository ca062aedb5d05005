import { useField } from 'react-final-form';

const asIs = (value) => value;

/** A field's `{ value, onChange, error }`. Its error shows once a submit has been tried. */
export function useFormField(name) {
    const { input, meta } = useField(name, { format: asIs, parse: asIs, allowNull: true });
    return {
        value: input.value,
        onChange: input.onChange,
        error: meta.submitFailed ? meta.error : undefined,
    };
}
