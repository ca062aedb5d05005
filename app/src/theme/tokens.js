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

/** Centres content in a column that a wide screen does not stretch. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
