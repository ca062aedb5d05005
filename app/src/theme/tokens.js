export const colors = {
    text: '#111827',
    label: '#374151',
    secondary: '#6B7280',
    onTint: '#4B5563',
    onFill: '#FFFFFF',
    page: '#F8FAFC',
    card: '#FFFFFF',
    field: '#F9FAFB',
    outline: '#868E9C',
    border: '#E5E7EB',
    divider: '#F3F4F6',
    scrim: 'rgba(17, 24, 39, 0.55)',
    stage: '#111827',
    veil: 'rgba(255, 255, 255, 0.18)',
};

/** `ink` is for text, meaningful icons and fills; `accent` for edges and charts; `tint` for grounds. */
export const tones = {
    primary: { ink: '#4F46E5', accent: '#6366F1', tint: '#EEF2FF' },
    success: { ink: '#047857', accent: '#10B981', tint: '#D1FAE5' },
    warning: { ink: '#B45309', accent: '#F59E0B', tint: '#FEF3C7' },
    error: { ink: '#B91C1C', accent: '#EF4444', tint: '#FEE2E2' },
    info: { ink: '#1565C0', accent: '#2196F3', tint: '#E3F2FD' },
    violet: { ink: '#7C3AED', accent: '#8B5CF6', tint: '#F3E8FF' },
    cyan: { ink: '#0E7490', accent: '#06B6D4', tint: '#CFFAFE' },
    pink: { ink: '#BE185D', accent: '#EC4899', tint: '#FCE7F3' },
    neutral: { ink: '#4B5563', accent: '#868E9C', tint: '#F3F4F6' },
};

/** The value of a name from `colors`, or the ink of a tone. */
export const colorOf = (name) => colors[name] ?? tones[name].ink;

export const typeScale = {
    display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
    headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
    title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
    subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    prose: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
    strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
    body: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 8, icon: 10, button: 12, card: 16, pill: 20, sheet: 24, round: 999 };

export const sizes = { touch: 44, column: 720, narrowColumn: 420, rail: 232, wideScreen: 900 };

export const shadow = {
    card: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.05), 0 2px 8px rgba(17, 24, 39, 0.05)' },
    raised: { boxShadow: '0 6px 20px rgba(17, 24, 39, 0.2)' },
};

/** Centres content in a column that a wide screen does not stretch. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
