import { useState } from 'react';
import { MEDIA_MAX, mediaFault } from '../../../../rules/media';
import { canCapture, captureMedia, pickMedia } from '../../platform/pickMedia';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import Text from '../common/Text';
import LocalMedia from '../media/LocalMedia';
import { withPermissionHelp } from '../media/permissionHelp';
import Strip from '../ui/Strip';
import { useFormField } from './useFormField';
import { t, word } from '../../i18n';

/** A list of local photos and videos, up to `most`. One past the limits is refused here, before any upload. */
function FormMedia({ name, most = MEDIA_MAX }) {
    const { value: files = [], onChange, error } = useFormField(name);
    const [refusal, setRefusal] = useState(null);
    const room = most - files.length;

    async function add(picking) {
        const picked = await withPermissionHelp(picking);
        const allowed = picked.filter((file) => !mediaFault(file));
        const overflow =
            allowed.length > room &&
            t('A post can have at most {most, number} photos and videos.', { most: MEDIA_MAX });
        const fault = picked.map(mediaFault).find(Boolean);
        setRefusal(fault ? word(fault) : overflow);
        if (allowed.length > 0) onChange([...files, ...allowed.slice(0, room)]);
    }
    const button = (icon, title, start) => (
        <ActionButton small kind="tinted" icon={icon} title={title} onPress={() => add(start())} />
    );
    const counter = (
        <Text variant="caption" color="secondary">
            {files.length}/{most}
        </Text>
    );
    return (
        <Labelled label={t('Photos and videos')} counter={counter} error={error}>
            <LocalMedia
                files={files}
                onRemove={(file) => onChange(files.filter((other) => other !== file))}
            />
            {Boolean(refusal) && <Strip tone="error" text={refusal} />}
            {room > 0 && (
                <Stack row wrap gap="sm">
                    {button('images', t('Add photos or videos'), () =>
                        pickMedia({ most: room, videos: true }),
                    )}
                    {canCapture && button('camera', t('Take photo'), () => captureMedia('photo'))}
                    {canCapture && button('video', t('Record [a video]'), () => captureMedia('video'))}
                </Stack>
            )}
        </Labelled>
    );
}

export default FormMedia;
