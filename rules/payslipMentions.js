import { cellsOf, labelsAt, neighboursOf, plainLabel } from './payslipCells.js';
import * as labels from './payslipLabels.js';
import { monthOfWord } from './payslipPeriods.js';
import { wordsOf } from './text.js';

/*
 * The numbers and names on a page. A mention is `{ text, people, line, role }`, and its role comes from its label:
 * `payee`, `named` (just "Name" or "No."), `other` (a manager, a contact) or `plain`.
 */

const AMOUNT = /\d[.,]\d\d$/;
const FIGURE = /\d[.,]\d\d(?![\d.])/;
const CHUNK = /[^\s:;#|()[\]]+/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const NAME_LIKE = /^\p{Lu}[\p{L}'’.-]*(?:,? \p{L}[\p{L}'’.-]*){1,6}$/u;

/** Text on the same line may go on between "Manager" and the name, but a letterhead's "HR" labels nothing. */
const introducesOther = (label, isNeighbour) =>
    labels.OTHER_PARTY_LABEL.test(label) ||
    (!isNeighbour &&
        labels.OTHER_PARTY_WORD.test(label) &&
        !labels.JOB_LABEL.test(label) &&
        !labels.PAYEE_LABEL.test(label));

/** A neighbouring cell such as "Manager: Ana Reis" has its own value, and labels nothing else. */
const isOwnValue = (label) => / : \S/.test(label);

const isOthersHeading = (label) => !isOwnValue(label) && labels.OTHER_PARTY_LABEL.test(label);

function roleOf(cell, index, isPayee, isNamed) {
    const found = labelsAt(cell, index);
    const isNeighbour = found.length > 1;
    for (const label of found) {
        if (isNeighbour && isOwnValue(label)) continue;
        if (introducesOther(label, isNeighbour)) return 'other';
        if (isPayee(label)) return 'payee';
        if (isNamed.test(label)) return neighboursOf(cell).some(isOthersHeading) ? 'other' : 'named';
    }
    return 'plain';
}

function numbersIn(cell, roster) {
    const chunks = [...cell.text.matchAll(CHUNK)];
    return chunks.flatMap(({ 0: chunk, index }, at) => {
        if (!/\d/.test(chunk) || AMOUNT.test(chunk)) return [];
        const prefix = roster.prefixes.has(chunks[at - 1]?.[0].toLowerCase()) && chunks[at - 1];
        const text = (prefix ? `${prefix[0]} ${chunk}` : chunk).replace(/[.,]$/, '');
        // "Employee: 120" may be the employee's share of a contribution.
        const isDistinctive = /^0\d{3}|^\p{L}/u.test(text);
        const isPayee = (label) =>
            labels.NUMBER_LABEL.test(label) ||
            (isDistinctive && labels.BARE_PAYEE_LABEL.test(label) && roster.numberedExactly(text).length > 0);
        const role = roleOf(cell, prefix ? prefix.index : index, isPayee, labels.BARE_NUMBER_LABEL);
        const people = role === 'payee' ? roster.numbered(text) : roster.numberedExactly(text);
        const hasNoLabel = text === cell.text && !cell.left && !cell.above.endsWith(':');
        const isAlone = isDistinctive && (role === 'named' || hasNoLabel);
        return role === 'payee' || people.length > 0
            ? [{ text, people, line: cell.line, role, isAlone }]
            : [];
    });
}

const nameRoleOf = (cell, index) =>
    roleOf(cell, index, (label) => labels.PAYEE_LABEL.test(label), labels.BARE_NAME_LABEL);

/** Whether the word beside a name goes on with it, as "Ana" does before the employee "Maria Silva". */
const continuesName = (neighbour, gap) =>
    /^[ -]$/.test(gap) &&
    /^\p{Lu}\P{N}*$/u.test(neighbour.raw) &&
    !labels.BESIDE_NAME.test(neighbour.word) &&
    !monthOfWord(neighbour.word);

function namesIn(cell, roster, mayBeSignature) {
    const { text } = cell;
    const tokens = [...text.matchAll(WORD)].flatMap(({ 0: raw, index }) =>
        wordsOf(raw).map((word) => ({ word, raw, from: index, to: index + raw.length })),
    );
    return roster.namesIn(tokens.map(({ word }) => word)).flatMap(({ start, end, people }) => {
        const [before, first, last, after] = [start - 1, start, end - 1, end].map((at) => tokens[at]);
        // "Ms" and the like do not come between a name and its label.
        const hasTitle = /^(?:mrs?|ms|miss|dr|herrn?|frau|sra?|mme)$/.test(before?.word);
        let role = nameRoleOf(cell, (hasTitle ? before : first).from);
        if (role === 'plain' && end - start === 1) return [];
        const following = plainLabel(text.slice(last.to, last.to + 40) || cell.below);
        if (role === 'plain' && mayBeSignature && labels.OTHER_PARTY_WORD.test(following)) role = 'other';
        const nextIsLabel = after && /^[\p{L} .]{1,24}:/u.test(text.slice(after.from, after.from + 25));
        const isPartial = Boolean(
            (before && continuesName(before, text.slice(before.to, first.from))) ||
            (after && !nextIsLabel && continuesName(after, text.slice(last.to, after.from))),
        );
        return [{ text: text.slice(first.from, last.to), people, line: cell.line, role, isPartial }];
    });
}

/** A labelled name that is no employee's. */
function strangerIn(cell) {
    const index = cell.text.indexOf(':') + 1;
    const text = cell.text.slice(index).trim();
    // With no colon, "Employee" may head a column of contributions, next to "Employer".
    const hasLabel = index > 0 || /:$|name$/i.test(cell.left);
    const role = hasLabel && text.length < 80 && NAME_LIKE.test(text) && nameRoleOf(cell, index);
    return role === 'payee' || role === 'named' ? [{ text, people: [], line: cell.line, role }] : [];
}

export function mentionsOn(page, roster) {
    const mentions = { numbers: [], names: [] };
    // Above the figures, a name over "Sales Manager" is the payee with their job. Elsewhere it is a signature.
    let mayBeSignature = !FIGURE.test(page);
    for (const cell of cellsOf(page)) {
        const names = namesIn(cell, roster, mayBeSignature);
        const strangers = names.some(({ isPartial }) => !isPartial) ? [] : strangerIn(cell);
        for (const name of [...names, ...strangers]) mentions.names.push(name);
        for (const number of numbersIn(cell, roster)) mentions.numbers.push(number);
        mayBeSignature ||= FIGURE.test(cell.text);
    }
    return mentions;
}
