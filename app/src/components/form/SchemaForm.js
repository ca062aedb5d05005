import { useIsFocused } from '@react-navigation/native';
import { FORM_ERROR } from 'final-form';
import { useContext, useEffect, useRef, useState } from 'react';
import { Form, useFormState } from 'react-final-form';
import { isZods, phraseOfIssue } from '../../../../rules/wording';
import { toastError } from '../../utils/toast';
import { word } from '../../i18n';
import { UnsavedContext } from '../ui/Dialog';

const UNWORDED = 'unworded';

/** A screen's own schema words its faults with `t`. Those of rules/, and zod's own, are phrases. */
const wordsOf = (issue) =>
    isZods(issue) && issue.message !== UNWORDED ? issue.message : word(phraseOfIssue(issue));

/** The first fault of each field. */
function faultsIn(schema, input) {
    const issues = schema.safeParse(input, { error: () => UNWORDED }).error?.issues ?? [];
    return Object.fromEntries(
        [...issues].reverse().map((issue) => [issue.path[0] ?? FORM_ERROR, wordsOf(issue)]),
    );
}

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

/** Runs `next` once the form counts as saved and its screen is in front, so that it closes no other screen. */
function MoveOn({ next }) {
    const isFocused = useIsFocused();
    const { submitting } = useFormState({ subscription: { submitting: true } });
    useEffect(() => {
        if (isFocused && !submitting) next();
    }, [isFocused, submitting, next]);
    return null;
}

/**
 * A form checked by a schema from rules/, the same one that the server applies. `toInput` shapes the values
 * for it. `onSubmit` gets what the schema read and the raw values; what it throws shows by the submit button.
 * It does not navigate, but resolves to a function that does, as in `return navigation.goBack`.
 * Children may be a function of react-final-form's state.
 */
function SchemaForm({ schema, initialValues, toInput = (values) => values, onSubmit, children }) {
    const [firstValues] = useState(initialValues);
    const [next, setNext] = useState(null);
    const isShown = useRef(false);
    useEffect(() => {
        isShown.current = true;
        return () => void (isShown.current = false);
    }, []);
    async function submit(values, form) {
        try {
            const result = await onSubmit(schema.parse(toInput(values)), values, form);
            if (typeof result === 'function') setNext(() => result);
        } catch (error) {
            if (!isShown.current && error.message) toastError(error);
            return { [FORM_ERROR]: error.message };
        }
        return undefined;
    }
    return (
        <Form
            initialValues={firstValues}
            validate={(values) => faultsIn(schema, toInput(values))}
            onSubmit={submit}
        >
            {(state) => (
                <>
                    <DialogGuard />
                    {next && <MoveOn next={next} />}
                    {typeof children === 'function' ? children(state) : children}
                </>
            )}
        </Form>
    );
}

export default SchemaForm;
