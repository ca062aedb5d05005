import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { sizes } from '../../theme/tokens';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A check box. `checked` is true, false or `mixed`. */
function Tick({ checked, ...props }) {
    const styles = useStyles();
    return (
        <Touchable role="checkbox" aria-checked={checked} style={styles.target} {...props}>
            <View style={[styles.box, checked && styles.checked]}>
                {checked && <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={10} color="onFill" />}
            </View>
        </Touchable>
    );
}

const useStyles = themed(({ colors, tones }) => ({
    target: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
    box: {
        width: 18,
        height: 18,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderRadius: 4,
        borderColor: colors.outline,
    },
    checked: { borderColor: tones.primary.ink, backgroundColor: tones.primary.fill },
}));

export default Tick;
