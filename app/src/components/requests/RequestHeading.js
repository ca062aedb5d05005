import Stack from '../common/Stack';
import Text from '../common/Text';
import IconTile from '../ui/IconTile';
import Tag from '../ui/Tag';
import { REQUEST_STATUS_LOOKS, REQUEST_TYPE_LOOKS } from './looks';

/** A request's type, title and status chip. One that is still in the outbox has no status. */
function RequestHeading({ request: { type, title, status } }) {
    const { label, icon, tone } = REQUEST_TYPE_LOOKS[type];
    return (
        <Stack row>
            <IconTile round icon={icon} tone={tone} />
            <Stack fill gap="none">
                <Text variant="subtitle">{title}</Text>
                <Text variant="caption" color="secondary">
                    {label}
                </Text>
            </Stack>
            {status && (
                <Tag label={REQUEST_STATUS_LOOKS[status].label} tone={REQUEST_STATUS_LOOKS[status].tone} />
            )}
        </Stack>
    );
}

export default RequestHeading;
