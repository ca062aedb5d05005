import { useRef } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { StyleSheet, TextInput } from 'react-native';
import { v4 as newId } from 'uuid';
import { commentSchema } from '../../../../rules/posts';
import { useAddCommentMutation } from '../../services/comments.service';
import { colors, radius, sizes, space, tones, typeScale } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import LeaveGuard from '../form/LeaveGuard';
import SchemaForm from '../form/SchemaForm';
import { useFormField } from '../form/useFormField';
import Strip from '../ui/Strip';

const LABEL = 'Write a comment';
const MOST_LINES = 5;

function Fields() {
    const form = useForm();
    const { value, onChange } = useFormField('text');
    const { submitting, submitError, errors } = useFormState();
    const isBlank = !value.trim();
    const fault = !isBlank && !submitting && (errors.text ?? submitError);
    const lines = Math.min(MOST_LINES, value.split('\n').length + Math.floor(value.length / 60));
    return (
        <Stack gap="sm">
            {Boolean(fault) && <Strip tone="error" text={fault} />}
            <Stack row gap="sm" style={styles.row}>
                <TextInput
                    multiline
                    rows={lines}
                    aria-label={LABEL}
                    placeholder={LABEL}
                    placeholderTextColor={colors.secondary}
                    value={value}
                    onChangeText={onChange}
                    style={styles.input}
                />
                <RoundButton
                    icon="paper-plane"
                    color="onFill"
                    label="Send comment"
                    disabled={isBlank || submitting}
                    onPress={form.submit}
                    style={styles.send}
                />
            </Stack>
        </Stack>
    );
}

/** What is typed stays until it has been sent, and sending the same text again makes no second comment. */
function CommentBox({ postId, onSent }) {
    const [addComment] = useAddCommentMutation();
    const attempt = useRef(null);
    async function send({ text }, typed, form) {
        if (attempt.current?.text !== text) attempt.current = { id: newId(), text };
        await addComment({ postId, ...attempt.current }).unwrap();
        attempt.current = null;
        if (form.getState().values.text === typed.text) form.change('text', '');
        onSent();
    }
    return (
        <SchemaForm schema={commentSchema} initialValues={{ text: '' }} onSubmit={send}>
            <LeaveGuard />
            <Fields />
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

export default CommentBox;
