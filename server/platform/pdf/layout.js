// Gaps between pieces of text, as shares of the letter height.
const SAME_LINE = 0.45;
const WORD_GAP = 0.15;
const CELL_GAP = 1.2;

function joinLine(pieces) {
    let line = '';
    let end = null;
    for (const { text, x, width, size } of pieces.sort((one, other) => one.x - other.x)) {
        const gap = end === null ? 0 : (x - end) / size;
        line += (gap > CELL_GAP ? '\t' : gap > WORD_GAP || gap < -CELL_GAP ? ' ' : '') + text;
        end = x + width;
    }
    return line;
}

/**
 * Pieces of `{ text, x, y, width, size }` as a reader sees them, whatever order they were drawn in:
 * lines from the top, with a tab between columns.
 */
export function layOut(pieces) {
    const lines = [];
    for (const piece of pieces.sort((one, other) => other.y - one.y)) {
        const first = lines.at(-1)?.[0];
        if (first && first.y - piece.y < SAME_LINE * Math.min(first.size, piece.size))
            lines.at(-1).push(piece);
        else lines.push([piece]);
    }
    return lines.map(joinLine).join('\n');
}
