import { useForm, useFormState } from 'react-final-form';
import { t } from '../../i18n';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Strip from '../ui/Strip';

/** Submits the form, and shows why that failed. */
function SubmitButton(props) {
    const form = useForm();
    const { submitting, submitError, submitFailed, hasValidationErrors, error } = useFormState();
    const fault =
        submitFailed && hasValidationErrors ? (error ?? t('Check the marked fields.')) : submitError;
    return (
        <Stack>
            {Boolean(fault) && !submitting && <Strip tone="error" text={fault} />}
            <ActionButton busy={submitting} onPress={form.submit} {...props} />
        </Stack>
    );
}

export default SubmitButton;
