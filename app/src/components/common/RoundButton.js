import { themed } from '../../theme/themed';
import { radius, sizes } from '../../theme/tokens';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon on a pale disc, or `bare`. `label` is its name. */
function RoundButton({ icon, color = 'label', count, bare, style, ...props }) {
    const styles = useStyles();
    return (
        <Touchable style={[styles.disc, !bare && styles.pale, style]} {...props}>
            <Icon name={icon} size={17} color={color} />
            <CountBadge count={count} style={styles.count} />
        </Touchable>
    );
}

const useStyles = themed(({ colors }) => ({
    disc: {
        width: sizes.touch,
        height: sizes.touch,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pale: { backgroundColor: colors.divider },
    count: { position: 'absolute', top: -2, end: -4 },
}));

export default RoundButton;
