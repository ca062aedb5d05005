import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { useSession } from '../hooks/useSession';
import { colors } from '../theme/tokens';
import { tabsFor } from './routeTable';
import { inBoundary } from './ScreenBoundary';
import TabButtons from './TabButtons';

const Tabs = createBottomTabNavigator();

const bottomBar = ({ state, navigation, insets }) => (
    <TabButtons
        current={state.routeNames[state.index]}
        onOpen={navigation.navigate}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
    />
);

function TabsNavigator() {
    const isWide = useIsWide();
    return (
        <Tabs.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false }}
            screenLayout={inBoundary}
            tabBar={isWide ? () => null : bottomBar}
        >
            {tabsFor(useSession()).map(({ name, component, tab }) => (
                <Tabs.Screen key={name} name={name} component={component} options={{ title: tab.title }} />
            ))}
        </Tabs.Navigator>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
});

export default TabsNavigator;
