import { useRef } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { StyleSheet, TextInput } from 'react-native';
import { v4 as newId } from 'uuid';
import { colors, radius, sizes, space, tones, typeScale } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Strip from '../ui/Strip';
import LeaveGuard from './LeaveGuard';
import SchemaForm from './SchemaForm';
import { useFormField } from './useFormField';

function Fields({ label, sendLabel }) {
    const form = useForm();
    const { value, onChange } = useFormField('text');
    const { submitting, submitError, errors } = useFormState();
    const isBlank = !value.trim();
    const fault = !isBlank && !submitting && (errors.text ?? submitError);
    return (
        <Stack gap="sm">
            {Boolean(fault) && <Strip tone="error" text={fault} />}
            <Stack row gap="sm" style={styles.row}>
                <TextInput
                    multiline
                    aria-label={label}
                    placeholder={label}
                    placeholderTextColor={colors.secondary}
                    value={value}
                    onChangeText={onChange}
                    style={styles.input}
                />
                <RoundButton
                    icon="paper-plane"
                    color="onFill"
                    label={sendLabel}
                    disabled={isBlank || submitting}
                    onPress={form.submit}
                    style={styles.send}
                />
            </Stack>
        </Stack>
    );
}

/**
 * The footer in which a thread is written to, named by `label` and `sendLabel`. What is typed stays until
 * `onSend({ id, text })` has succeeded, and another try of the same text has the same id.
 */
function MessageBox({ schema, onSend, ...labels }) {
    const attempt = useRef(null);
    async function send({ text }, typed, form) {
        if (attempt.current?.text !== text) attempt.current = { id: newId(), text };
        await onSend(attempt.current);
        attempt.current = null;
        if (form.getState().values.text === typed.text) form.change('text', '');
    }
    return (
        <SchemaForm schema={schema} initialValues={{ text: '' }} onSubmit={send}>
            <LeaveGuard />
            <Fields {...labels} />
        </SchemaForm>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-end' },
    input: {
        ...typeScale.prose,
        flex: 1,
        minHeight: sizes.touch,
        maxHeight: 140,
        paddingHorizontal: space.lg,
        paddingVertical: 10,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.sheet,
        backgroundColor: colors.field,
        color: colors.text,
    },
    send: { backgroundColor: tones.primary.ink },
});

export default MessageBox;
