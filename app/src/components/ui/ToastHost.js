import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useRailWidth } from '../../hooks/useRailWidth';
import { themed } from '../../theme/themed';
import { sizes, space } from '../../theme/tokens';
import Text from '../common/Text';
import Card from './Card';

function ToastCard({ edge, text1, isVisible }) {
    const styles = useStyles();
    const marginStart = useRailWidth();
    if (!isVisible) return null;
    return (
        <Card edge={edge} role="status" style={[styles.toast, { marginStart }]}>
            <Text variant="strong">{text1}</Text>
        </Card>
    );
}

const LOOKS = {
    success: (toast) => <ToastCard {...toast} edge="success" />,
    error: (toast) => <ToastCard {...toast} edge="error" />,
};

// The offset keeps the top bar's buttons in reach.
const ToastHost = () => <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + 64 + space.xs} />;

const useStyles = themed(({ shadow }) => ({
    toast: { width: '90%', maxWidth: sizes.narrowColumn, ...shadow.raised },
}));

export default ToastHost;
