import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Logo from '../components/ui/Logo';
import { useRailWidth } from '../hooks/useRailWidth';
import { useSession } from '../hooks/useSession';
import { hasTabs, standingOf } from '../store/sessionSlice';
import { navigationThemeOf } from '../theme/libraryThemes';
import { useTheme } from '../theme/themed';
import { linkingFor, takeWantedState } from './linking';
import { screensFor } from './routeTable';
import './routes';
import { inBoundary } from './ScreenBoundary';
import SideRail from './SideRail';
import { navigationRef } from './subjects';
import TabsNavigator from './TabsNavigator';
import { usePreload } from './usePreload';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = {
    formatter: (options) => (options?.title ? [options.title, 'HR Hub'].join(' · ') : 'HR Hub'),
};

/** Mounts the screens that the session's state admits, and no others. */
function RootNavigator() {
    const session = useSession();
    const isSettled = useSelector(({ language }) => language.isSettled);
    const isMember = standingOf(session) === 'member';
    const hasRail = useRailWidth() > 0;
    const linking = useMemo(() => linkingFor(session.status), [session.status]);
    const theme = useTheme();
    const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
    usePreload(session);
    useEffect(() => {
        const wanted = isMember && takeWantedState();
        if (wanted) navigationRef.resetRoot(wanted);
    }, [isMember]);
    if (!isSettled)
        return (
            <View style={styles.splash}>
                <Logo size={96} />
            </View>
        );

    const layout = ({ children, ...stack }) => (
        <View style={styles.frame}>
            {hasRail && <SideRail {...stack} />}
            <View role="main" style={styles.main}>
                {children}
            </View>
        </View>
    );
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            direction={theme.isRtl ? 'rtl' : 'ltr'}
            linking={linking}
            documentTitle={DOCUMENT_TITLE}
        >
            <Stack.Navigator
                key={session.status}
                layout={layout}
                screenLayout={inBoundary}
                screenOptions={{ headerShown: false }}
            >
                {hasTabs(session) && <Stack.Screen name="Home" component={TabsNavigator} />}
                {screensFor(session)
                    .filter(({ tab }) => !tab)
                    .map(({ name, component }) => (
                        <Stack.Screen
                            key={name}
                            navigationKey={standingOf(session)}
                            name={name}
                            component={component}
                        />
                    ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: { flex: 1, flexDirection: 'row' },
    main: { flex: 1 },
});

export default RootNavigator;
