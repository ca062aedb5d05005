import { useDispatch } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { isPassing } from '../../services/http.service';
import { discardWrite, retryWrite } from '../../store/outbox';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import { confirm } from './dialogs';
import ProgressBar from './ProgressBar';
import Strip from './Strip';
import Tag from './Tag';

const mayHaveArrived = ({ isUntried, error }) => !isUntried && (!error || isPassing(error));

/**
 * The state of a write in the outbox: pending, uploading, or refused with what can be done about it. A pending
 * one may have arrived with its reply lost, so `editsPending` is only for a kind whose edit allows for that.
 */
function QueuedStatus({ item, onEdit, editsPending = false }) {
    const dispatch = useDispatch();
    const isOffline = useIsOffline();
    async function discard() {
        const question = {
            title: t('Discard this?'),
            message: mayHaveArrived(item)
                ? t('It may have arrived already. Discarding only stops this device from trying again.')
                : t('It has not been sent.'),
            action: t('Discard'),
            danger: true,
        };
        if (await confirm(question)) dispatch(discardWrite(item));
    }
    const { error, progress } = item;
    const button = (title, onPress, look) => (
        <ActionButton small kind="plain" title={title} onPress={onPress} {...look} />
    );
    // Online, a pending write is about to leave, and it is too late to change it.
    const isChangeable = Boolean(error) || isOffline;
    return (
        <Stack gap="sm">
            {error && <Strip tone="error" text={error.message} />}
            <Stack row wrap gap="sm">
                {error ? (
                    button(t('Tap to retry'), () => dispatch(retryWrite(item)), { kind: 'tinted' })
                ) : (
                    <Tag label={t('Pending')} tone="warning" icon="clock" />
                )}
                {isChangeable && onEdit && (error || editsPending) && button(t('Edit'), onEdit)}
                {isChangeable && button(t('Discard'), discard, { tone: 'error' })}
            </Stack>
            {progress !== undefined && <ProgressBar label={t('Uploading')} value={progress} />}
        </Stack>
    );
}

export default QueuedStatus;
