import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/tokens';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import IconTile from './IconTile';

/** What shows in place of content. `action` holds a button's props. */
const BlankSlate = ({ icon = 'inbox', tone, title, hint, action }) => (
    <Stack center style={styles.slate}>
        <IconTile round icon={icon} tone={tone} size={72} />
        <Text variant="title" center>
            {title}
        </Text>
        {Boolean(hint) && (
            <Text color="secondary" center>
                {hint}
            </Text>
        )}
        {action && <ActionButton small kind="tinted" {...action} />}
    </Stack>
);

const styles = StyleSheet.create({
    slate: {
        maxWidth: sizes.narrowColumn,
        alignSelf: 'center',
        paddingVertical: 56,
        paddingHorizontal: space.xl,
    },
});

export default BlankSlate;
