import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { space } from '../../theme/tokens';
import CountBadge from '../common/CountBadge';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import IconTile from './IconTile';

/** A row of a flush card. It starts with `icon` or `leading`, and ends with `trailing` or, if it leads on, a chevron. */
function MenuRow({ icon, tone, leading, title, hint, count, trailing, children, ...props }) {
    const styles = useStyles();
    const Frame = props.onPress ? Touchable : View;
    return (
        <Frame style={styles.row} {...props}>
            {icon ? <IconTile icon={icon} tone={tone} /> : leading}
            <Stack fill gap="none">
                <Text variant="subtitle">{title}</Text>
                {Boolean(hint) && (
                    <Text variant="caption" color="secondary">
                        {hint}
                    </Text>
                )}
                {children}
            </Stack>
            <CountBadge count={count} />
            {trailing ?? (props.onPress && <Icon name="chevron-right" size={13} color="outline" />)}
        </Frame>
    );
}

const useStyles = themed(({ colors }) => ({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
}));

export default MenuRow;
