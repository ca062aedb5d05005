import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsWide } from '../hooks/useIsWide';
import { useSession } from '../hooks/useSession';
import { useSpoken } from '../i18n';
import { themed } from '../theme/themed';
import { tabsFor } from './routeTable';
import { inBoundary } from './ScreenBoundary';
import TabButtons from './TabButtons';

const Tabs = createBottomTabNavigator();

function BottomBar({ state, navigation, insets }) {
    const styles = useStyles();
    return (
        <TabButtons
            current={state.routeNames[state.index]}
            onOpen={navigation.navigate}
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        />
    );
}

function TabsNavigator() {
    const isWide = useIsWide();
    useSpoken();
    return (
        <Tabs.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false }}
            screenLayout={inBoundary}
            tabBar={(props) => !isWide && <BottomBar {...props} />}
        >
            {tabsFor(useSession()).map(({ name, component, tab }) => (
                <Tabs.Screen key={name} name={name} component={component} options={{ title: tab.title() }} />
            ))}
        </Tabs.Navigator>
    );
}

const useStyles = themed(({ colors }) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
}));

export default TabsNavigator;
