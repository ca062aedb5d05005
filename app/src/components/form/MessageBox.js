import { useRef } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { TextInput } from 'react-native';
import { v4 as newId } from 'uuid';
import { t } from '../../i18n';
import { themed, useTheme } from '../../theme/themed';
import { radius, sizes, space, typeScale } from '../../theme/tokens';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Strip from '../ui/Strip';
import LeaveGuard from './LeaveGuard';
import PickedFiles from './PickedFiles';
import SchemaForm from './SchemaForm';
import { useFormField } from './useFormField';
import { useFormFiles } from './useFormFiles';

function Fields({ label, sendLabel, attachments }) {
    const { colors, isRtl } = useTheme();
    const styles = useStyles();
    const form = useForm();
    const { value, onChange } = useFormField('text');
    const { submitting, submitError, errors } = useFormState();
    const { files, hasRoom, pick, remove } = useFormFiles('files', attachments);
    const isBlank = !value.trim() && files.length === 0;
    const fault = !isBlank && !submitting && (errors.text ?? submitError);
    return (
        <Stack gap="sm">
            {Boolean(fault) && <Strip tone="error" text={fault} />}
            <PickedFiles files={files} onRemove={remove} />
            <Stack row gap="sm" style={styles.row}>
                {attachments && (
                    <RoundButton
                        icon="paperclip"
                        label={t('Attach files')}
                        disabled={!hasRoom || submitting}
                        onPress={pick}
                    />
                )}
                <TextInput
                    multiline
                    aria-label={label}
                    placeholder={label}
                    placeholderTextColor={colors.secondary}
                    value={value}
                    onChangeText={onChange}
                    style={[styles.input, isRtl && styles.fromRight]}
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

const toInput = ({ text, files }) => ({
    text,
    ...(files?.length > 0 && { fileIds: files.map(({ id }) => id) }),
});

/**
 * The footer in which a thread is written to, named by `label` and `sendLabel`. With `attachments`, the options of
 * `useFormFiles`, it takes files too. What is typed stays until `onSend({ id, text, fileIds? }, files)` has
 * succeeded, and another try of the same message has the same id.
 */
function MessageBox({ schema, onSend, ...fields }) {
    const attempt = useRef(null);
    async function send(message, typed, form) {
        const content = JSON.stringify(message);
        if (attempt.current?.content !== content) attempt.current = { id: newId(), content };
        await onSend({ ...message, id: attempt.current.id }, typed.files ?? []);
        attempt.current = null;
        if (form.getState().values.text === typed.text) form.change('text', '');
        form.change('files', undefined);
    }
    return (
        <SchemaForm schema={schema} initialValues={{ text: '' }} toInput={toInput} onSubmit={send}>
            <LeaveGuard />
            <Fields {...fields} />
        </SchemaForm>
    );
}

const useStyles = themed(({ colors, tones }) => ({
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
    fromRight: { textAlign: 'right' },
    send: { backgroundColor: tones.primary.fill },
}));

export default MessageBox;
