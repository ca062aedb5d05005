import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme, configureFonts } from 'react-native-paper';
import { colors, tones } from './tokens';

export const paperTheme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
        ...MD3LightTheme.colors,
        primary: tones.primary.ink,
        onPrimary: colors.onFill,
        error: tones.error.ink,
        background: colors.page,
        surface: colors.card,
        onSurface: colors.text,
        onSurfaceVariant: colors.secondary,
        outline: colors.outline,
    },
};

export const navigationTheme = {
    ...DefaultTheme,
    colors: {
        primary: tones.primary.ink,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: tones.error.ink,
    },
};
