export const directionProps = ({ direction }) => ({ dir: direction, style: { flex: 1 } });

export const alignmentOf = (side, isRtl) => ((side === 'end') === isRtl ? 'left' : 'right');

/** Dialogs stand outside the app's root, and screen readers take their voice from the page. */
export const matchSystemLanguage = ({ code, direction }) =>
    void Object.assign(document.documentElement, { lang: code, dir: direction });
