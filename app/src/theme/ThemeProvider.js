import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { StatusBar, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSpoken } from '../i18n';
import { directionProps, matchSystemLanguage } from '../platform/direction';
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
    const palette = THEMES[choice] ?? THEMES[ofDevice] ?? THEMES.light;
    const language = useSpoken();
    // Each language makes a new theme, so that all that is styled is worded again too.
    const theme = useMemo(() => ({ ...palette, isRtl: language.direction === 'rtl' }), [palette, language]);
    useLayoutEffect(() => matchSystemLanguage(language), [language]);
    useEffect(() => matchSystemLook(choice, theme), [choice, theme]);
    return (
        <ChoiceContext value={kept}>
            <ThemeContext value={theme}>
                <PaperProvider theme={useMemo(() => paperThemeOf(theme), [theme])}>
                    <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
                    <View style={{ flex: 1, backgroundColor: theme.colors.page }}>
                        <View {...directionProps(language)}>{children}</View>
                    </View>
                </PaperProvider>
            </ThemeContext>
        </ChoiceContext>
    );
}

export default ThemeProvider;
