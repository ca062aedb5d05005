import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { useTheme } from '../../theme/themed';
import { space } from '../../theme/tokens';

// In a browser Paper's spinner renders on every frame, which keeps React from finishing a screen that is loading.
function Spinner() {
    const { tones } = useTheme();
    return (
        <ActivityIndicator
            aria-label={t('Loading')}
            size="large"
            color={tones.primary.ink}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });

export default Spinner;
