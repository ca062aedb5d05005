import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StatusBar, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { storage } from '../platform/storage';
import { matchSystemLook } from '../platform/systemLook';
import { paperThemeOf } from './libraryThemes';
import { THEMES } from './palettes';
import { ThemeContext } from './themed';

const KEY = 'theme';
const ChoiceContext = createContext();

/** `[choice, choose]`, of `device`, `light` or `dark`. The choice belongs to the device, whoever is signed in. */
export const useThemeChoice = () => useContext(ChoiceContext);

function useKeptChoice() {
    const [choice, setChoice] = useState('device');
    useEffect(() => {
        // Where storage cannot be read, the device decides.
        storage.read(KEY).then(
            (kept) => kept && setChoice(kept),
            () => {},
        );
    }, []);
    return useMemo(() => {
        const choose = (next) => {
            setChoice(next);
            return storage.write(KEY, next);
        };
        return [choice, choose];
    }, [choice]);
}

function ThemeProvider({ children }) {
    const kept = useKeptChoice();
    const [choice] = kept;
    const ofDevice = useColorScheme();
    const theme = THEMES[choice] ?? THEMES[ofDevice] ?? THEMES.light;
    useEffect(() => matchSystemLook(choice, theme), [choice, theme]);
    return (
        <ChoiceContext value={kept}>
            <ThemeContext value={theme}>
                <PaperProvider theme={useMemo(() => paperThemeOf(theme), [theme])}>
                    <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
                    <View style={{ flex: 1, backgroundColor: theme.colors.page }}>{children}</View>
                </PaperProvider>
            </ThemeContext>
        </ChoiceContext>
    );
}

export default ThemeProvider;
