import { wordsOf } from './text.js';

const LONGEST_LABEL = 80;

/** A page's text as cells of `{ text, line, left, above, below }`, where the last three are neighbours' text. */
export function cellsOf(page) {
    const lines = page.split('\n').map((line) => line.split('\t'));
    const inColumn = (other, cells, column) => (other?.length === cells.length ? other[column] : '');
    return lines.flatMap((cells, line) =>
        cells.map((text, column) => ({
            text,
            line,
            left: cells[column - 1] ?? '',
            above: inColumn(lines[line - 1], cells, column),
            below: inColumn(lines[line + 1], cells, column),
        })),
    );
}

/** Folded words with single spaces, and colons as words of their own: the form that labels are tested in. */
export const plainLabel = (text) =>
    text
        .slice(-LONGEST_LABEL)
        .replace(/#|№|\bn\.? ?[º°]/gi, ' no ')
        .split(':')
        .map((clause) => wordsOf(clause).join(' '))
        .join(' : ')
        .trim();

export const neighboursOf = (cell) => (cell.neighbours ??= [cell.left, cell.above].map(plainLabel));

/** What may label the value at `index` of a cell, nearest first: the text before it, or the cell's neighbours. */
export function labelsAt(cell, index) {
    const before = plainLabel(cell.text.slice(Math.max(0, index - LONGEST_LABEL), index));
    return /[^: ]/.test(before) ? [before] : neighboursOf(cell);
}
