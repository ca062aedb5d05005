/* Distances are shares of the letter height. */
const SAME_LINE = 0.5;
const [WORD_GAP, MARKER_GAP] = [1.3, 5];
const [COLUMN_LINES, COLUMN_WORDS] = [5, 4];
// A table's rows may have this many lines of wrapped cells between them.
const WRAPPED_LINES = 2;

export const BULLET = /^[•◦▪▫■□●○‣·∙*–—➢➤✓\ue000-\uf8ff-]$/u;
export const NUMBERING = /^(\(?(\d{1,3}|[a-z]|[ivx]{2,4})[.)]|\d{1,3}(\.\d{1,3})+\.?)$/i;

const isMarker = (text) => BULLET.test(text) || NUMBERING.test(text);
const shareALine = (one, other) => Math.abs(one.y - other.y) < SAME_LINE * Math.max(one.size, other.size);
const textOf = ({ words }) => words.map(({ text }) => text).join(' ');

function continues(run, word) {
    const gap = Math.max(word.x - run.end, run.x - word.x - word.width);
    const isAfterMarker = run.words.length === 1 && isMarker(run.words[0].text);
    return (
        shareALine(run, word) &&
        gap <= (isAfterMarker ? MARKER_GAP : WORD_GAP) * Math.max(run.size, word.size)
    );
}

const runOf = (word) => ({ words: [word], x: word.x, end: word.x + word.width, y: word.y, size: word.size });

function extend(run, other) {
    run.words.push(...other.words);
    [run.x, run.end] = [Math.min(run.x, other.x), Math.max(run.end, other.end)];
    return run;
}

/** Stretches of words that were drawn one after another, with no wide gap. */
function runsOf(words) {
    const runs = [];
    for (const word of words) {
        if (runs.length > 0 && continues(runs.at(-1), word)) extend(runs.at(-1), runOf(word));
        else runs.push(runOf(word));
    }
    return runs;
}

const isProse = (runs) =>
    runs.length >= COLUMN_LINES && runs.flatMap(({ words }) => words).length >= COLUMN_WORDS * runs.length;

/** A page's columns of prose, where the drawing goes back up to start each beside the last. Otherwise it is one. */
function columnsOf(runs) {
    const flows = [];
    for (const run of runs) {
        const last = flows.at(-1)?.at(-1);
        if (last && (run.y < last.y || shareALine(last, run))) flows.at(-1).push(run);
        else flows.push([run]);
    }
    const isBeside = (one, other) => other.some((run) => one.some((earlier) => shareALine(earlier, run)));
    const long = flows.filter(isProse);
    const isMostlyProse = long.flat().length > 0.8 * runs.length;
    return isMostlyProse && long.some((flow, at) => at > 0 && isBeside(long[at - 1], flow)) ? flows : [runs];
}

/** Runs that stand side by side, from the top down. A marker or a label goes with what follows it. */
function rowsOf(runs) {
    const rows = [];
    for (const run of runs.toSorted((one, other) => other.y - one.y)) {
        if (rows.length > 0 && shareALine(rows.at(-1)[0], run)) rows.at(-1).push(run);
        else rows.push([run]);
    }
    return rows.map((row) => {
        const [first, ...rest] = row.sort((one, other) => one.x - other.x);
        const leads = isMarker(textOf(first)) || textOf(first).endsWith(':');
        return { ...rest.reduce(extend, first), isSplit: rest.length > (leads ? 1 : 0) };
    });
}

/** One split line, such as a letter's name and date, reads well enough. Several together are a table. */
function markTables(lines) {
    let last = -Infinity;
    for (const [at, line] of lines.entries()) {
        if (!line.isSplit) continue;
        if (at - last <= WRAPPED_LINES + 1) lines.slice(last, at + 1).forEach((one) => (one.isTable = true));
        last = at;
    }
    return lines;
}

export const middleOf = (numbers) => numbers.toSorted((one, other) => one - other)[numbers.length >> 1];

/**
 * A page's words, in the order drawn, as lines in reading order: `{ text, words, x, end, y, size, isBold, isTable,
 * isLong, edge }`, where `edge` is how far the lines of its column reach.
 */
export function linesOf(words, pageWidth) {
    const columns = columnsOf(runsOf(words));
    return columns.flatMap((runs) => {
        const start = runs.reduce((least, { x }) => Math.min(least, x), Infinity);
        // A few lines, such as a long address, run over the edge.
        const ends = runs.map(({ end }) => end).sort((one, other) => other - one);
        const edge = Math.max(
            ends[Math.floor(runs.length / 10)],
            columns.length > 1 ? -Infinity : start + 0.55 * pageWidth,
        );
        return markTables(rowsOf(runs)).map((line) => ({
            ...line,
            edge,
            isLong: line.end - start > 0.6 * (edge - start),
            text: textOf(line),
            size: middleOf(line.words.map(({ size }) => size)),
            isBold: line.words.every(({ isBold, text }) => isBold || isMarker(text)),
        }));
    });
}
