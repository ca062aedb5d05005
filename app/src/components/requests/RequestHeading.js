import Stack from '../common/Stack';
import Text from '../common/Text';
import IconTile from '../ui/IconTile';
import Tag from '../ui/Tag';
import { REQUEST_TYPE_LOOKS, standingLook } from './looks';

/** A request's type, title and status chip. One that is still in the outbox has no status. */
function RequestHeading({ request }) {
    const { label, icon, tone } = REQUEST_TYPE_LOOKS[request.type];
    const standing = standingLook(request);
    return (
        <Stack row>
            <IconTile round icon={icon} tone={tone} />
            <Stack row wrap fill gap="sm">
                <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
                    <Text variant="subtitle">{request.title}</Text>
                    <Text variant="caption" color="secondary">
                        {label}
                    </Text>
                </Stack>
                {standing && <Tag label={standing.label} tone={standing.tone} />}
            </Stack>
        </Stack>
    );
}

export default RequestHeading;
