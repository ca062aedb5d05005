import Stack from '../common/Stack';
import Text from '../common/Text';
import Card from './Card';
import IconTile from './IconTile';

/** A heading with its icon over a card. `flush` suits a card of rows. */
const TitledGroup = ({ title, icon, tone, flush, action, children }) => (
    <Stack gap="sm">
        <Stack row gap="sm">
            {icon && <IconTile icon={icon} tone={tone} size={32} />}
            <Stack fill>
                <Text variant="subtitle" role="heading" aria-level={2}>
                    {title}
                </Text>
            </Stack>
            {action}
        </Stack>
        <Card flush={flush}>{children}</Card>
    </Stack>
);

export default TitledGroup;
