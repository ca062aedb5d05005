// Gaps between words, as shares of the letter height.
const SAME_LINE = 0.45;
const CELL_GAP = 1;

function linesOf(words) {
    const lines = [];
    for (const word of words.sort((one, other) => other.y - one.y)) {
        const first = lines.at(-1)?.[0];
        if (first && first.y - word.y < SAME_LINE * Math.min(first.size, word.size)) lines.at(-1).push(word);
        else lines.push([word]);
    }
    return lines;
}

function cellsOf(words, line) {
    const cells = [];
    for (const { text, x, width, size } of words.sort((one, other) => one.x - other.x)) {
        const left = cells.at(-1);
        // Forms often line their colons up in a column of their own.
        if (left && (x - left.end <= CELL_GAP * size || text[0] === ':')) {
            left.text += ` ${text}`;
            left.end = x + width;
        } else cells.push({ text, line, x, end: x + width, left, above: undefined, below: undefined });
    }
    return cells;
}

const overlap = (one, other) => one?.x < other?.end && other.x < one.end;

function stack(upper, lower) {
    if (!upper.below && !lower.above) [upper.below, lower.above] = [lower, upper];
}

/** A cell that spans several of the lower line heads none of them. */
function stackOverlapping(uppers, lowers) {
    let at = 0;
    for (const [column, lower] of lowers.entries()) {
        while (uppers[at]?.end <= lower.x) at++;
        const upper = uppers[at];
        if (overlap(upper, lower) && !overlap(upper, lower.left) && !overlap(upper, lowers[column + 1]))
            stack(upper, lower);
    }
}

/**
 * Words of `{ text, x, y, width, size }` as a reader sees them, whatever order they were drawn in: cells of
 * `{ text, line, left, above, below }` in reading order, where the last three are neighbouring cells, if any.
 */
export function layOut(words) {
    const lines = linesOf(words).map(cellsOf);
    for (const [at, cells] of lines.entries()) {
        // The lines of two blocks that stand side by side may alternate.
        for (const back of [1, 2]) stackOverlapping(lines[at - back] ?? [], cells);
        // A value may be aligned to the right under a heading that is aligned to the left.
        if (lines[at - 1]?.length === cells.length)
            cells.forEach((cell, column) => stack(lines[at - 1][column], cell));
    }
    return lines.flat();
}
