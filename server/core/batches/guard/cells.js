import { wordsOf } from '../../../../rules/text.js';

/* A page is a list of cells: `{ text, line, left, above, below }`, where the last three are its neighbours. */

const LONGEST_LABEL = 80;

/** Folded words with single spaces, and colons as words of their own: the form that labels are tested in. */
export function plainLabel(text) {
    if (!/[\p{L}#№]/u.test(text)) return '';
    return text
        .slice(-LONGEST_LABEL)
        .replace(/#|№|\bn\.? ?[º°]/gi, ' no ')
        .split(':')
        .map((clause) => wordsOf(clause).join(' '))
        .join(' : ')
        .trim();
}

/** A whole cell as a label. One such as "Manager: Ana Reis" has its own value, and labels nothing else. */
export function labelOf(cell) {
    if (!cell) return '';
    cell.label ??= plainLabel(cell.text).replace(/^.* : \S.*/, '');
    return cell.label;
}

/**
 * What may label the value at `index` of a cell: `{ text }` for the words before it, or failing those
 * `{ text, neighbour }` for each neighbour that has no other cell as its `value`.
 */
export function labelsAt(cell, index) {
    const text = plainLabel(cell.text.slice(Math.max(0, index - LONGEST_LABEL), index));
    if (text) return [{ text }];
    return [cell.left, cell.above]
        .filter((neighbour) => labelOf(neighbour) && (neighbour.value ?? cell) === cell)
        .map((neighbour) => ({ text: labelOf(neighbour), neighbour }));
}
