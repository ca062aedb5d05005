import { getIn } from 'final-form';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-final-form';

const WATCHED = { value: true, error: true, submitFailed: true };

/**
 * A field's `{ value, onChange, error }`. Its error shows once a submit has been tried.
 * The library's `useField` is not used because it resets the value each time a field is shown again.
 */
export function useFormField(name) {
    const form = useForm();
    const [field, setField] = useState(() => ({ value: getIn(form.getState().values, name) }));
    useEffect(() => form.registerField(name, setField, WATCHED), [form, name]);
    const onChange = useCallback((value) => form.change(name, value), [form, name]);
    return { value: field.value, onChange, error: field.submitFailed ? field.error : undefined };
}
