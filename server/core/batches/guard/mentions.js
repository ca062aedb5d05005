import { labelsAt, plainLabel } from './cells.js';
import { FIGURE } from './figures.js';
import * as labels from './labels.js';
import { printedNames } from './printedNames.js';
import { nameRoleAt, roleBy } from './roles.js';

/* The numbers and names on a page. A mention is `{ text, people, cell, line, role }`, and its role comes from its label. */

const AMOUNT = /\d[.,]\d\d$/;
const ONLY_AMOUNT = /^[\d.,]*[.,]\d\d$/;
// No quantity or year is written so.
const DISTINCTIVE = /^0\d{3}|^\p{L}|^\d{6}|^\d{4,}-?\p{L}/u;
const CHUNK = /[^\s:;#|()[\]]+/g;
const NAME_LIKE = /^\p{Lu}[\p{L}'’.-]*(?:,? \p{L}[\p{L}'’.-]*){1,6}$/u;

/**
 * `isExact` says that the number is written as the roster has it, `isMarked` that a quantity would not be
 * written so, and `isAlone` that it needs no name to say whose the page is. Among the figures, a number with no
 * label is the code of a pay item.
 */
function numberAt(cell, index, text, roster, isAmongFigures) {
    const people = roster.numbered(text);
    const isExact = people.length > 0 && people === roster.numberedExactly(text);
    // "Employee: 120" may be the employee's share of a contribution.
    const isDistinctive = isExact && DISTINCTIVE.test(text);
    const isPayeeLabel = (label) =>
        labels.NUMBER_LABEL.test(label) || (isDistinctive && labels.BARE_PAYEE_LABEL.test(label));
    const found = labelsAt(cell, index);
    const { role, neighbour } = roleBy(found, cell, isPayeeLabel, labels.BARE_NUMBER_LABEL);
    if (role !== 'payee' && people.length === 0) return null;
    if (role === 'plain' && labels.CODE_LABEL.test(found[0]?.text ?? '')) return null;

    const isMarked = isExact && (role === 'named' || (!isAmongFigures && /^0\d|\p{L}|^\d{6}/u.test(text)));
    const hasNoLabel = text === cell.text && !cell.left && !cell.above?.text.endsWith(':');
    const isAlone = isDistinctive && isMarked && (role === 'named' || hasNoLabel);
    const label = found.find((one) => one.neighbour === neighbour)?.text;
    return { text, people, cell, line: cell.line, role, label, neighbour, isExact, isMarked, isAlone };
}

function numbersIn(cell, roster, isAmongFigures) {
    const chunks = /\d/.test(cell.text) ? [...cell.text.matchAll(CHUNK)] : [];
    const numbers = chunks.map((chunk, at) => {
        if (!/\d/.test(chunk[0]) || AMOUNT.test(chunk[0])) return null;
        const prefix = roster.prefixes.has(chunks[at - 1]?.[0].toLowerCase()) && chunks[at - 1];
        const text = (prefix ? `${prefix[0]} ${chunk[0]}` : chunk[0]).replace(/[.,]$/, '');
        return numberAt(cell, (prefix || chunk).index, text, roster, isAmongFigures);
    });
    return numbers.filter(Boolean);
}

function namesIn(cell, roster, mayBeSignature) {
    const { text, line, below } = cell;
    const isSignature = (end) =>
        mayBeSignature &&
        labels.OTHER_PARTY_WORD.test(plainLabel(text.slice(end, end + 40) || (below?.text ?? '')));
    return printedNames(cell, roster).flatMap(({ from, to, people, isOneWord, isLoose }) => {
        const { role, neighbour } = nameRoleAt(cell, from);
        const mention = { text: text.slice(from, to), people, cell, line, role, neighbour, isLoose };
        if (role === 'plain' && isSignature(to)) mention.role = 'other';
        return role === 'plain' && isOneWord ? [] : [mention];
    });
}

const isUnderNameLabel = ({ text, above }) =>
    / name:?$/i.test(above?.text ?? '') && !labels.FORM_WORD.test(plainLabel(text));

/** A labelled name that is no employee's. */
function strangerIn(cell) {
    const index = cell.text.indexOf(':') + 1;
    const text = cell.text.slice(index).trim();
    // With no colon, "Employee" may head a column of contributions, next to "Employer".
    const hasLabel = index > 0 || /:$|name$/i.test(cell.left?.text ?? '') || isUnderNameLabel(cell);
    const role = hasLabel && text.length < 80 && NAME_LIKE.test(text) && nameRoleAt(cell, index).role;
    return role === 'payee' || role === 'named' ? [{ text, people: [], cell, line: cell.line, role }] : [];
}

export function mentionsOn(cells, roster) {
    const [names, numbers, nameless] = [[], [], []];
    const firstFigure = cells.findIndex(({ text }) => FIGURE.test(text));
    cells.forEach((cell, at) => {
        if (ONLY_AMOUNT.test(cell.text)) return;
        const addTo = (mentions) => (mention) => {
            mentions.push(mention);
            if (mention.neighbour) mention.neighbour.value = cell;
        };
        // Above the figures, a name over "Sales Manager" is the payee with their job. Elsewhere it is a signature.
        const found = namesIn(cell, roster, at > firstFigure);
        found.forEach(addTo(names));
        numbersIn(cell, roster, cell.line >= cells[firstFigure]?.line).forEach(addTo(numbers));
        if (found.length === 0) nameless.push(cell);
    });
    // Last, since "Name" may head a column with an employee in it, and have another heading beside it.
    return { numbers, names: [...names, ...nameless.flatMap(strangerIn)] };
}
