import { labelsAt, plainLabel } from './payslipCells.js';
import * as labels from './payslipLabels.js';
import { printedNames } from './payslipPrintedNames.js';
import { nameRoleAt, roleAt } from './payslipRoles.js';

/* The numbers and names on a page. A mention is `{ text, people, line, role }`, and its role comes from its label. */

const AMOUNT = /\d[.,]\d\d$/;
const FIGURE = /\d[.,]\d\d(?![\d.])/;
const CHUNK = /[^\s:;#|()[\]]+/g;
const NAME_LIKE = /^\p{Lu}[\p{L}'’.-]*(?:,? \p{L}[\p{L}'’.-]*){1,6}$/u;

function numbersIn(cell, roster, isAmongFigures) {
    const chunks = /\d/.test(cell.text) ? [...cell.text.matchAll(CHUNK)] : [];
    return chunks.flatMap(({ 0: chunk, index }, at) => {
        if (!/\d/.test(chunk) || AMOUNT.test(chunk)) return [];
        const prefix = roster.prefixes.has(chunks[at - 1]?.[0].toLowerCase()) && chunks[at - 1];
        const text = (prefix ? `${prefix[0]} ${chunk}` : chunk).replace(/[.,]$/, '');
        const isExact = roster.numberedExactly(text).length > 0;
        // "Employee: 120" may be the employee's share of a contribution.
        const isDistinctive = isExact && /^0\d{3}|^\p{L}/u.test(text);
        const isPayeeLabel = (label) =>
            labels.NUMBER_LABEL.test(label) || (isDistinctive && labels.BARE_PAYEE_LABEL.test(label));
        const label = roleAt(cell, prefix ? prefix.index : index, isPayeeLabel, labels.BARE_NUMBER_LABEL);
        const people = roster.numbered(text);
        const isCode = () =>
            label.role === 'plain' && labels.CODE_LABEL.test(labelsAt(cell, index)[0]?.text ?? '');
        // Among the figures, a number at the start of a line is the code of a pay item.
        const hasNoLabel =
            !isAmongFigures && text === cell.text && !cell.left && !cell.above?.text.endsWith(':');
        const isAlone = isDistinctive && (label.role === 'named' || hasNoLabel);
        return label.role === 'payee' || (people.length > 0 && !isCode())
            ? [{ ...label, text, people, isExact, isAlone, isAmongFigures }]
            : [];
    });
}

const namesIn = (cell, roster, mayBeSignature) =>
    printedNames(cell, roster).flatMap(({ from, to, isOneWord, ...name }) => {
        const mention = { ...name, ...nameRoleAt(cell, from), text: cell.text.slice(from, to) };
        if (mention.role !== 'plain') return [mention];
        if (isOneWord) return [];
        const following = plainLabel(cell.text.slice(to, to + 40) || (cell.below?.text ?? ''));
        return [
            mayBeSignature && labels.OTHER_PARTY_WORD.test(following)
                ? { ...mention, role: 'other' }
                : mention,
        ];
    });

/** A labelled name that is no employee's. */
function strangerIn(cell) {
    const index = cell.text.indexOf(':') + 1;
    const text = cell.text.slice(index).trim();
    // With no colon, "Employee" may head a column of contributions, next to "Employer".
    const hasLabel = index > 0 || /:$|name$/i.test(cell.left?.text ?? '');
    const role = hasLabel && text.length < 80 && NAME_LIKE.test(text) && nameRoleAt(cell, index).role;
    return role === 'payee' || role === 'named' ? [{ text, people: [], line: cell.line, role }] : [];
}

export function mentionsOn(cells, roster) {
    const mentions = { numbers: [], names: [] };
    const nameless = [];
    // Above the figures, a name over "Sales Manager" is the payee with their job. Elsewhere it is a signature.
    const firstFigure = cells.findIndex(({ text }) => FIGURE.test(text));
    for (const [at, cell] of cells.entries()) {
        if (/^[\d.,]*[.,]\d\d$/.test(cell.text)) continue;
        const found = {
            names: namesIn(cell, roster, at > firstFigure),
            numbers: numbersIn(cell, roster, cell.line >= cells[firstFigure]?.line),
        };
        for (const kind of ['names', 'numbers']) {
            for (const { neighbour, ...mention } of found[kind]) {
                if (neighbour) neighbour.value = cell;
                mentions[kind].push({ ...mention, line: cell.line });
            }
        }
        if (found.names.every(({ isLoose }) => isLoose)) nameless.push(cell);
    }
    // Last, since "Name" may head a column with an employee in it, and have another heading beside it.
    return { ...mentions, names: [...mentions.names, ...nameless.flatMap(strangerIn)] };
}
