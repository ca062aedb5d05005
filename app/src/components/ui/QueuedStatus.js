import { useDispatch } from 'react-redux';
import { discardWrite, retryWrite } from '../../store/outbox';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import { confirm } from './dialogs';
import ProgressBar from './ProgressBar';
import Strip from './Strip';
import Tag from './Tag';

/** The state of a write in the outbox: pending, uploading, or refused with what can be done about it. */
function QueuedStatus({ item, onEdit }) {
    const dispatch = useDispatch();
    async function discard() {
        const question = {
            title: 'Discard this?',
            message: 'It has not been sent.',
            action: 'Discard',
            danger: true,
        };
        if (await confirm(question)) dispatch(discardWrite(item));
    }
    if (!item.error) {
        return (
            <Stack gap="sm">
                <Stack row>
                    <Tag label="Pending" tone="warning" icon="clock" />
                </Stack>
                {item.progress !== undefined && <ProgressBar label="Uploading" value={item.progress} />}
            </Stack>
        );
    }
    return (
        <Stack gap="sm">
            <Strip tone="error" text={item.error.message} />
            <Stack row wrap gap="sm">
                <ActionButton
                    small
                    kind="tinted"
                    title="Tap to retry"
                    onPress={() => dispatch(retryWrite(item))}
                />
                {onEdit && <ActionButton small kind="plain" title="Edit" onPress={onEdit} />}
                <ActionButton small kind="plain" tone="error" title="Discard" onPress={discard} />
            </Stack>
        </Stack>
    );
}

export default QueuedStatus;
