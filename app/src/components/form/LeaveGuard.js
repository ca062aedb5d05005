import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { t, worded } from '../../i18n';
import { askBeforeClosing } from '../../platform/appShell';
import { confirm } from '../ui/dialogs';

const UNSAVED = worded(() => ({
    title: t('Discard your changes?'),
    message: t('What you entered has not been saved.'),
    action: t('Discard'),
    cancel: t('Keep editing'),
    danger: true,
}));

const SENDING = worded(() => ({
    title: t('This is still being sent'),
    message: t('If you leave, it goes on. Should it then fail, what you entered is lost.'),
    action: t('Leave anyway'),
    cancel: t('Wait'),
    danger: true,
}));

function endOfSubmit(form) {
    let stop;
    return new Promise((resolve) => {
        stop = form.subscribe(({ submitting }) => submitting || resolve(), { submitting: true });
    }).then(() => stop());
}

/** Inside a screen's form: asks before leaving would lose what was typed, also while it is being sent. `onLeave` runs as a changed form is left. */
function LeaveGuard({ onLeave }) {
    const navigation = useNavigation();
    const form = useForm();
    const { dirty } = useFormState({ subscription: { dirty: true } });
    useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);
    usePreventRemove(dirty, async ({ data }) => {
        const { submitting, submitSucceeded, dirtySinceLastSubmit } = form.getState();
        const isSaved = !submitting && submitSucceeded && !dirtySinceLastSubmit;
        if (isSaved || (await confirm(submitting ? { ...SENDING, until: endOfSubmit(form) } : UNSAVED))) {
            onLeave?.();
            navigation.dispatch(data.action);
        }
    });
    return null;
}

export default LeaveGuard;
