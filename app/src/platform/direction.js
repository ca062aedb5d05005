/** The props of the view that lays out everything inside it in a language's direction. It needs no restart. */
export const directionProps = ({ direction }) => ({ style: { flex: 1, direction } });

/** The `textAlign` of the layout's `start` or `end`. A phone swaps the sides itself. */
export const alignmentOf = (side) => (side === 'end' ? 'right' : 'left');

export const matchSystemLanguage = () => {};
