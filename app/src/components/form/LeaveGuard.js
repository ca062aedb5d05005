import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { askBeforeClosing } from '../../platform/appShell';
import { confirm } from '../ui/dialogs';

const QUESTION = {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
};

/** Inside a screen's form: asks before leaving would lose what was typed. */
function LeaveGuard() {
    const navigation = useNavigation();
    const form = useForm();
    const { dirty } = useFormState({ subscription: { dirty: true } });
    useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);
    usePreventRemove(dirty, async ({ data }) => {
        const { submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
        const isSaved = submitting || (submitSucceeded && !dirtySinceLastSubmit);
        if (isSaved || (await confirm(QUESTION))) navigation.dispatch(data.action);
    });
    return null;
}

export default LeaveGuard;
