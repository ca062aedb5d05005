import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { space } from '../../theme/tokens';
import Text from '../common/Text';

function OfflineBanner() {
    const styles = useStyles();
    return (
        useIsOffline() && (
            <Text variant="caption" color="onTint" center role="status" style={styles.banner}>
                {t('You are offline. Showing what is saved on this device.')}
            </Text>
        )
    );
}

const useStyles = themed(({ tones }) => ({
    banner: { padding: space.sm, backgroundColor: tones.neutral.tint },
}));

export default OfflineBanner;
