import { useForm } from 'react-final-form';
import { PASSWORD_MIN } from '../../../../rules/accounts';
import { t, worded } from '../../i18n';
import TextField from '../common/TextField';
import { useFormField } from './useFormField';

const KINDS = worded(() => ({
    email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
    password: { secret: true, autoComplete: 'current-password' },
    newPassword: {
        secret: true,
        autoComplete: 'new-password',
        hint: t('At least {count, number} characters.', { count: PASSWORD_MIN }),
    },
    url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
    name: { autoCapitalize: 'words', autoCorrect: false },
    code: { autoCapitalize: 'none', autoCorrect: false },
}));

/** `kind` picks the keyboard and autofill. With `submits`, Enter submits the form. */
function FormText({ name, kind, submits, ...props }) {
    const { value, onChange, error } = useFormField(name);
    const form = useForm();
    const enter = submits && { enterKeyHint: 'go', onSubmitEditing: () => form.submit() };
    return (
        <TextField
            value={value ?? ''}
            onChangeText={onChange}
            error={error}
            {...KINDS[kind]}
            {...enter}
            {...props}
        />
    );
}

export default FormText;
