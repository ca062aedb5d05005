/** A page's cells as one string, with a line break between lines and a tab between columns. */
export const textOfCells = (cells) =>
    cells
        .map(({ text, left }) => (left ? '\t' : '\n') + text)
        .join('')
        .slice(1);
