import { DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';

const paperBase = (isDark) => (isDark ? MD3DarkTheme : MD3LightTheme);

export const paperThemeOf = ({ isDark, colors, tones }) => ({
    ...paperBase(isDark),
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
        ...paperBase(isDark).colors,
        primary: tones.primary.ink,
        onPrimary: colors.card,
        error: tones.error.ink,
        background: colors.page,
        surface: colors.card,
        onSurface: colors.text,
        onSurfaceVariant: colors.secondary,
        outline: colors.outline,
    },
});

export const navigationThemeOf = ({ isDark, colors, tones }) => ({
    ...DefaultTheme,
    dark: isDark,
    colors: {
        primary: tones.primary.ink,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: tones.error.fill,
    },
});
