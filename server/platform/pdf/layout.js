// Gaps between words, as shares of the letter height.
const SAME_LINE = 0.45;

const CELL_GAP = 1;

function joinLine(words) {
    let line = '';
    let end = null;
    for (const { text, x, width, size } of words.sort((one, other) => one.x - other.x)) {
        if (end !== null) line += x - end > CELL_GAP * size ? '\t' : ' ';
        line += text;
        end = x + width;
    }
    return line;
}

/**
 * Words of `{ text, x, y, width, size }` as a reader sees them, whatever order they were drawn in:
 * lines from the top, with a tab between columns.
 */
export function layOut(words) {
    const lines = [];
    for (const word of words.sort((one, other) => other.y - one.y)) {
        const first = lines.at(-1)?.[0];
        if (first && first.y - word.y < SAME_LINE * Math.min(first.size, word.size)) lines.at(-1).push(word);
        else lines.push([word]);
    }
    return lines.map(joinLine).join('\n');
}
