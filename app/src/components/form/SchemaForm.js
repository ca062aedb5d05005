import { FORM_ERROR } from 'final-form';
import { useContext, useEffect, useState } from 'react';
import { Form, useFormState } from 'react-final-form';
import { UnsavedContext } from '../ui/Dialog';

/** The first fault of each field. */
const faultsIn = (error) =>
    Object.fromEntries(
        [...(error?.issues ?? [])].reverse().map(({ path, message }) => [path[0] ?? FORM_ERROR, message]),
    );

/** A tap beside a dialog is often meant to put the keyboard away, and must not lose what was typed. */
function DialogGuard() {
    const setUnsaved = useContext(UnsavedContext);
    const { dirty } = useFormState({ subscription: { dirty: true } });
    useEffect(() => {
        setUnsaved?.(dirty);
        return () => setUnsaved?.(false);
    }, [setUnsaved, dirty]);
    return null;
}

/**
 * A form checked by a schema from rules/, the same one that the server applies. `toInput` shapes the values
 * for it. `onSubmit` gets what the schema read and the raw values; what it throws shows by the submit button.
 * Children may be a function of react-final-form's state.
 */
function SchemaForm({ schema, initialValues, toInput = (values) => values, onSubmit, children }) {
    const [firstValues] = useState(initialValues);
    async function submit(values, form) {
        try {
            await onSubmit(schema.parse(toInput(values)), values, form);
        } catch (error) {
            return { [FORM_ERROR]: error.message };
        }
        return undefined;
    }
    return (
        <Form
            initialValues={firstValues}
            validate={(values) => faultsIn(schema.safeParse(toInput(values)).error)}
            onSubmit={submit}
        >
            {(state) => (
                <>
                    <DialogGuard />
                    {typeof children === 'function' ? children(state) : children}
                </>
            )}
        </Form>
    );
}

export default SchemaForm;
