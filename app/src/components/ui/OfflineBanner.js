import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { space, tones } from '../../theme/tokens';
import Text from '../common/Text';

const OfflineBanner = () =>
    useIsOffline() && (
        <Text variant="caption" color="onTint" center role="status" style={styles.banner}>
            You are offline. Showing what is saved on this device.
        </Text>
    );

const styles = StyleSheet.create({ banner: { padding: space.sm, backgroundColor: tones.neutral.tint } });

export default OfflineBanner;
