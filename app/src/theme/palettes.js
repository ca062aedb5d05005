/*
 * Of a tone, `ink` is for text and meaningful icons, `fill` for a ground under `onFill` text, `accent` for edges
 * and charts, and `tint` for a ground under ink. Both themes have the same fills and accents.
 */
const HUES = {
    primary: { fill: '#4F46E5', accent: '#6366F1', tint: '#EEF2FF', darkInk: '#A5B4FC', darkTint: '#272A5C' },
    success: { fill: '#047857', accent: '#10B981', tint: '#D1FAE5', darkInk: '#6EE7B7', darkTint: '#10382F' },
    warning: { fill: '#B45309', accent: '#F59E0B', tint: '#FEF3C7', darkInk: '#FCD34D', darkTint: '#3F2E12' },
    error: { fill: '#B91C1C', accent: '#EF4444', tint: '#FEE2E2', darkInk: '#FCA5A5', darkTint: '#471F26' },
    info: { fill: '#1565C0', accent: '#2196F3', tint: '#E3F2FD', darkInk: '#90CAF9', darkTint: '#153250' },
    violet: { fill: '#7C3AED', accent: '#8B5CF6', tint: '#F3E8FF', darkInk: '#C4B5FD', darkTint: '#33255C' },
    cyan: { fill: '#0E7490', accent: '#06B6D4', tint: '#CFFAFE', darkInk: '#67E8F9', darkTint: '#103745' },
    pink: { fill: '#BE185D', accent: '#EC4899', tint: '#FCE7F3', darkInk: '#F9A8D4', darkTint: '#471F3B' },
    neutral: { fill: '#4B5563', accent: '#868E9C', tint: '#F3F4F6', darkInk: '#CBD2DC', darkTint: '#2A3242' },
};

const IN_BOTH = { onFill: '#FFFFFF', outline: '#868E9C', veil: 'rgba(255, 255, 255, 0.18)' };

function themeOf(name, own, toneOf, shadow) {
    const colors = { ...IN_BOTH, ...own };
    const tones = Object.fromEntries(
        Object.entries(HUES).map(([tone, hue]) => [
            tone,
            { fill: hue.fill, accent: hue.accent, ...toneOf(hue) },
        ]),
    );
    /** The value of a name from `colors`, or the ink of a tone. */
    const colorOf = (color) => colors[color] ?? tones[color].ink;
    return { name, isDark: name === 'dark', colors, tones, shadow, colorOf };
}

const light = themeOf(
    'light',
    {
        text: '#111827',
        label: '#374151',
        secondary: '#6B7280',
        onTint: '#4B5563',
        page: '#F8FAFC',
        card: '#FFFFFF',
        field: '#F9FAFB',
        border: '#E5E7EB',
        divider: '#F3F4F6',
        scrim: 'rgba(17, 24, 39, 0.55)',
        stage: '#111827',
    },
    ({ fill, tint }) => ({ ink: fill, tint }),
    {
        card: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.05), 0 2px 8px rgba(17, 24, 39, 0.05)' },
        raised: { boxShadow: '0 6px 20px rgba(17, 24, 39, 0.2)' },
    },
);

const dark = themeOf(
    'dark',
    {
        text: '#F3F4F6',
        label: '#D5DAE3',
        secondary: '#A3ACBA',
        onTint: '#CBD2DC',
        page: '#0D111C',
        card: '#181E2C',
        field: '#121724',
        border: '#343D50',
        divider: '#262E3E',
        scrim: 'rgba(0, 0, 0, 0.65)',
        stage: '#05070C',
    },
    ({ darkInk, darkTint }) => ({ ink: darkInk, tint: darkTint }),
    {
        card: { boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.04)' },
        raised: { boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.08), 0 6px 20px rgba(0, 0, 0, 0.6)' },
    },
);

export const THEMES = { light, dark };
