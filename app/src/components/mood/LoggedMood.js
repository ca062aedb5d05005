import { t } from '../../i18n';
import { dayLabel } from '../../i18n/formats';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import QueuedStatus from '../ui/QueuedStatus';
import { faceOf } from './faces';

/** A day's mood, with its state while its `write` is in the outbox. Only today's has `onChange`. */
function LoggedMood({ entry: { day, score, note, anonymous, write }, onChange }) {
    const { label, icon, tone } = faceOf(score);
    return (
        <Card edge={tone}>
            <Stack row>
                <IconTile round icon={icon} tone={tone} size={56} />
                <Stack fill gap="none">
                    <Text variant="title">
                        {t('{label}: {value}', {
                            label: onChange ? t('Today') : dayLabel(day),
                            value: label,
                        })}
                    </Text>
                    <Text color="secondary">{anonymous ? t('Anonymous') : t('Not anonymous')}</Text>
                </Stack>
                {onChange && (
                    <ActionButton
                        small
                        kind="tinted"
                        title={t('Change')}
                        label={t("Change today's mood")}
                        onPress={onChange}
                    />
                )}
            </Stack>
            {Boolean(note) && (
                <Text own variant="prose" color="label">
                    {note}
                </Text>
            )}
            {write && <QueuedStatus item={write} />}
        </Card>
    );
}

export default LoggedMood;
