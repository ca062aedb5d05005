import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-final-form';
import { changesBetween } from '../../../../../rules/edits';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { storage } from '../../../platform/storage';
import { keptKey } from '../../../store/keptQueries';
import ActionButton from '../../common/ActionButton';
import LeaveGuard from '../../form/LeaveGuard';
import Strip from '../../ui/Strip';

/** What was typed, or null for nothing. A picked file does not outlast the app, so only the fact of one is kept. */
function copyOf({ values: { media, pdfs, kept, draft, ...values }, initialValues }, revision) {
    const changes = changesBetween(initialValues, values);
    if (Object.keys(changes).every((name) => name === 'isAnnouncement')) return null;
    const hadFiles = media.length + pdfs.length > 0 || kept.length < initialValues.kept.length;
    return { changes: { ...changes, isAnnouncement: values.isAnnouncement }, hadFiles, revision };
}

const noteOn = ({ hadFiles, revision }, present) =>
    [
        t('This is what you had not yet sent.'),
        hadFiles && t('Check its files again.'),
        revision !== present && t('Someone has saved other changes since.'),
    ]
        .filter(Boolean)
        .join(' ');

/**
 * Keeps the form on the device as it is filled in, and brings it back after a reload or a closed app. The copy
 * goes when the form is sent or discarded, and at sign-out. `post` is the one being edited, if any.
 */
function UnsentCopy({ post }) {
    const form = useForm();
    const key = keptKey(useSession().employee.id, `unsent:${post?.id ?? 'new'}`);
    const [revision] = useState(post?.revision);
    const [restored, setRestored] = useState(null);
    // A full disk costs only the copy.
    const keep = (copy) => void (copy ? storage.write(key, copy) : storage.remove(key)).catch(() => {});

    const restore = useEffectEvent((copy) => {
        if (!copy || form.getState().dirty) return;
        form.batch(() => Object.entries(copy.changes).forEach(([name, value]) => form.change(name, value)));
        setRestored(copy);
    });
    const follow = useEffectEvent((state) => keep(state.submitSucceeded ? null : copyOf(state, revision)));
    useEffect(() => {
        let isOpen = true;
        let stop;
        storage
            .read(key)
            .catch(() => null)
            .then((copy) => {
                if (!isOpen) return;
                restore(copy);
                stop = form.subscribe((state) => follow(state), {
                    values: true,
                    initialValues: true,
                    submitSucceeded: true,
                });
            });
        return () => {
            isOpen = false;
            stop?.();
        };
    }, [form, key]);

    function startOver() {
        form.reset();
        setRestored(null);
    }
    const action = <ActionButton small kind="plain" title={t('Start over')} onPress={startOver} />;
    return (
        <>
            <LeaveGuard onLeave={() => keep(null)} />
            {restored && <Strip icon="history" text={noteOn(restored, revision)} action={action} />}
        </>
    );
}

export default UnsentCopy;
