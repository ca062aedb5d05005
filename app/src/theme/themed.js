import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from './palettes';

export const ThemeContext = createContext(THEMES.light);

/** The present theme: `{ isDark, isRtl, colors, tones, shadow, colorOf }`. */
export const useTheme = () => useContext(ThemeContext);

/** Makes the hook that gives a component its styles. `stylesOf(theme)` runs once for each theme. */
export function themed(stylesOf) {
    const sheets = {};
    return function useStyles() {
        const theme = useTheme();
        return (sheets[theme.name] ??= StyleSheet.create(stylesOf(theme)));
    };
}
