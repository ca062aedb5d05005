import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Stack from '../components/common/Stack';
import Text from '../components/common/Text';
import CompanyLogo from '../components/company/CompanyLogo';
import { useSession } from '../hooks/useSession';
import { themed } from '../theme/themed';
import { sizes, space } from '../theme/tokens';
import { toolGroupsFor } from './menus';
import RailTools from './RailTools';
import { tabsFor } from './routeTable';
import TabButtons from './TabButtons';

/** The props of a ScrollView, and the function that brings a view within it to the middle if it is out of sight. */
function useReveal() {
    const ref = useRef(null);
    const offset = useRef(0);
    const reveal = useCallback((node) => {
        ref.current?.getNativeScrollRef().measureInWindow((_x, top, _width, room) =>
            node.measureInWindow((_left, y, _wide, height) => {
                if (y < top || y + height > top + room)
                    ref.current?.scrollTo({ y: offset.current + y - top - room / 2, animated: false });
            }),
        );
    }, []);
    const onScroll = ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y);
    return [{ ref, onScroll, scrollEventThrottle: 16 }, reveal];
}

/** The tabs and HR's tools on a wide screen. It stands beside the whole stack, so it stays on every screen. */
function SideRail({ state, navigation }) {
    const styles = useStyles();
    const session = useSession();
    const { employee } = session;
    const { top } = useSafeAreaInsets();
    const [scrolling, reveal] = useReveal();
    const [home] = state.routes;
    const tab = getFocusedRouteNameFromRoute(home) ?? tabsFor(session)[0].name;
    const groups = toolGroupsFor(session);
    const tools = groups.flatMap(({ screens }) => screens.map(({ name }) => name));
    const tool = state.routes.findLast(({ name }) => tools.includes(name))?.name;
    // A tool takes the place of whatever is open, so that screens do not pile up over a day.
    const openTool = (name) => navigation.reset({ index: 1, routes: [home, { name }] });
    return (
        <Stack gap="lg" role="navigation" style={[styles.rail, { paddingTop: top + space.md }]}>
            <Stack row style={styles.company}>
                <CompanyLogo company={employee.company} size={36} />
                <Text variant="subtitle" numberOfLines={2} style={styles.name}>
                    {employee.company.name}
                </Text>
            </Stack>
            <ScrollView {...scrolling} contentContainerStyle={styles.links}>
                <TabButtons
                    inRail
                    current={tool ? undefined : tab}
                    onOpen={(screen) => navigation.navigate('Home', { screen }, { pop: true })}
                />
                {groups.length > 0 && (
                    <RailTools groups={groups} current={tool} onOpen={openTool} reveal={reveal} />
                )}
            </ScrollView>
        </Stack>
    );
}

const useStyles = themed(({ colors }) => ({
    rail: {
        width: sizes.rail,
        borderEndWidth: 1,
        borderEndColor: colors.border,
        backgroundColor: colors.card,
    },
    company: { paddingStart: space.lg, paddingEnd: space.md },
    name: { flex: 1 },
    links: { paddingHorizontal: space.md, paddingBottom: space.lg },
}));

export default SideRail;
