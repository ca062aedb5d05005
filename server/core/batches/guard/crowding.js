import { labelOf } from './cells.js';
import { FIGURE, hasAccount, hasNetLabel } from './figures.js';
import { BARE_NAME_LABEL, PAYEE_LABEL } from './labels.js';
import { looksLikeName, namesStandingIn } from './unknownNames.js';

/* The ways in which one page has the pay of more than one person, whether or not the roster knows them all. */

const SALARY = /\d{3}[.,]\d\d(?!\d)/;
const NAME_AND_AMOUNT = /^([^\d\t]+)\s\p{Sc}?\d[\d.,]*[.,]\d\d$/u;
// One person's pay may go to two accounts.
const MOST_ACCOUNTS = 2;
const REPEATED_SHARE = 0.6;

const countOf = (values) => new Set(values).size;
export const standsAlone = ({ text, cell }) => text === cell.text && !/\p{L}/u.test(cell.left?.text ?? '');
const itemOf = (line) => line.replace(/[^\p{L}]+/gu, ' ').trim();

/** A row for each employee's number. A pay item's code has a description beside it. */
function listsNumbers({ numbers }, lines) {
    const isRow = ({ isExact, text, cell, line }) =>
        isExact &&
        !cell.left &&
        cell.text.startsWith(text) &&
        SALARY.test(lines[line]) &&
        (hasAccount(lines[line]) || !/\p{L}{4}/u.test(lines[line].replace(text, '')));
    return countOf(numbers.filter(isRow).map(({ text }) => text)) > 1;
}

/** A heading such as "Employee no." over several rows with amounts. */
function headsColumn({ numbers, names }, lines) {
    const isPaid = (cell) => cell && FIGURE.test(lines[cell.line]);
    const shapeOf = ({ text }) => text.replace(/\d+/g, '0');
    const isNumberColumn = ({ role, neighbour, cell }) =>
        role === 'payee' &&
        neighbour === cell.above &&
        isPaid(cell) &&
        isPaid(cell.below) &&
        shapeOf(cell.below) === shapeOf(cell) &&
        cell.below.text !== cell.text;
    function isNameColumn({ cell }) {
        const others = [cell.above, cell.below].filter((one) => isPaid(one) && looksLikeName(one.text));
        if (!isPaid(cell) || others.length === 0) return false;
        let heading = cell;
        while (isPaid(heading)) heading = heading.above;
        return PAYEE_LABEL.test(labelOf(heading)) || BARE_NAME_LABEL.test(labelOf(heading));
    }
    return numbers.some(isNumberColumn) || names.some(isNameColumn);
}

/** An employee's name with just an amount, and another name with one on the next line or the one before. */
function listsNames({ names }, lines) {
    const nameOn = (line) => NAME_AND_AMOUNT.exec(lines[line] ?? '')?.[1];
    const isAnother = (name, own) => Boolean(name) && name !== own && looksLikeName(name);
    return names.some(
        ({ text, line, people }) =>
            people.length > 0 &&
            nameOn(line) === text &&
            [line - 1, line + 1].some((one) => isAnother(nameOn(one), text)),
    );
}

/** One label with two numbers. */
function repeatsLabel({ numbers }) {
    const labelled = numbers.filter(({ role }) => role === 'payee');
    return (
        countOf(labelled.map(({ label, text }) => `${label} ${text}`)) >
        countOf(labelled.map(({ label }) => label))
    );
}

/** Two employees whose names each have figures after them, before the next name. */
function headTheirOwnFigures({ names }, lines) {
    const heads = names.filter(
        (name) => name.people.length > 0 && (name.role !== 'plain' || standsAlone(name)),
    );
    const paid = heads.filter(({ line }, at) =>
        lines.slice(line, heads[at + 1]?.line).some((one) => FIGURE.test(one)),
    );
    return paid.some(({ people }) => !people.some((person) => paid[0].people.includes(person)));
}

/** The same pay items twice, with other amounts, where one of the two has a name that is no employee's. */
function repeatsForm({ names }, lines) {
    const known = names.filter(({ people }) => people.length > 0);
    const unknown = namesStandingIn(lines).filter(({ line }) => !known.some((name) => name.line === line));
    if (known.length === 0 || unknown.length === 0) return false;
    const starts = [...known, ...unknown].sort((one, other) => one.line - other.line);
    const blocks = starts.map((start, at) => ({
        isKnown: known.includes(start),
        rows: lines.slice(start.line, starts[at + 1]?.line).filter((line) => SALARY.test(line)),
    }));
    return blocks.some(({ isKnown, rows }, at) => {
        if (isKnown || rows.length === 0) return false;
        const elsewhere = blocks.flatMap((block, other) => (other === at ? [] : block.rows));
        const items = new Set(elsewhere.map(itemOf).filter(Boolean));
        const repeated = rows.filter((row) => items.has(itemOf(row)));
        const changed = repeated.filter((row) => !elsewhere.includes(row));
        // A heading over the year's totals looks much the same, but a labelled form would label its second name too.
        const isPayslip = known.some(standsAlone) ? changed.length > 0 : changed.some(hasNetLabel);
        return isPayslip && repeated.length >= REPEATED_SHARE * rows.length;
    });
}

export function paysSeveral(mentions, lines) {
    return (
        lines.filter((line) => hasAccount(line) && FIGURE.test(line)).length > MOST_ACCOUNTS ||
        [listsNumbers, listsNames, headsColumn, repeatsLabel, headTheirOwnFigures, repeatsForm].some((test) =>
            test(mentions, lines),
        )
    );
}
