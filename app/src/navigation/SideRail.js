import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Stack from '../components/common/Stack';
import Text from '../components/common/Text';
import Logo from '../components/ui/Logo';
import { useSession } from '../hooks/useSession';
import { themed } from '../theme/themed';
import { sizes, space } from '../theme/tokens';
import TabButtons from './TabButtons';

/** The tabs on a wide screen. It stands beside the whole stack, so it stays on every screen. */
function SideRail({ state, navigation }) {
    const styles = useStyles();
    const { employee } = useSession();
    const { top } = useSafeAreaInsets();
    const current = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Feed';
    return (
        <Stack gap="xl" role="navigation" style={[styles.rail, { paddingTop: top + space.md }]}>
            <Stack row style={styles.company}>
                <Logo size={36} />
                <Text variant="subtitle" numberOfLines={2} style={styles.name}>
                    {employee.company.name}
                </Text>
            </Stack>
            <TabButtons
                inRail
                current={current}
                onOpen={(screen) => navigation.navigate('Home', { screen }, { pop: true })}
                style={styles.tabs}
            />
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    rail: {
        width: sizes.rail,
        paddingHorizontal: space.md,
        borderRightWidth: 1,
        borderRightColor: colors.border,
        backgroundColor: colors.card,
    },
    company: { paddingLeft: space.xs },
    name: { flex: 1 },
    tabs: { gap: space.xs },
}));

export default SideRail;
