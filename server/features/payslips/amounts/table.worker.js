import { decimalsOf, parseAmount } from '../../../../rules/money.js';
import { wordsOf } from '../../../../rules/text.js';
import { rosterAt } from '../../../core/batches/onThread.js';
import { say } from './wording.js';

const TOTAL_ROW = /^(?:(?:grand |sub ?)?tota[al]l?[es]?|sum(?:me)?|gesamt\w*)\b/i;

function peopleOf({ employeeNumber, fullName = '' }, roster) {
    const words = wordsOf(fullName);
    const named = roster.namesIn(words).find(({ start, end }) => end - start === words.length)?.people;
    if (employeeNumber === undefined) return named ?? [];
    // A name beside the number tells 0123 from 123, and exposes a number that is someone else's.
    return roster.numbered(employeeNumber).filter((person) => !named || named.includes(person));
}

/** The decimal mark of the file, where the amounts that show one agree. */
function markOf(rows, currency) {
    const marks = new Set(
        rows.map(({ cells }) => parseAmount(cells.netAmount, currency).mark).filter(Boolean),
    );
    return marks.size === 1 ? [...marks][0] : undefined;
}

function readRow({ cells, numbers, fault }, roster, currency, mark) {
    const label = [cells.employeeNumber, cells.fullName].filter(Boolean).join(' ').slice(0, 80);
    const people = peopleOf(cells, roster).filter(({ isOutside }) => !isOutside);
    if (people.length === 0 && (!label || TOTAL_ROW.test(label))) return {};
    if (fault) return { problem: fault };
    if (people.length !== 1)
        return { problem: (people.length > 1 ? say.fitsSeveral : say.fitsNoOne)({ label }) };
    if (/^[a-z]{3}$/i.test(cells.currency ?? '') && cells.currency.toUpperCase() !== currency)
        return { problem: say.otherCurrency({ given: cells.currency, currency }) };
    const { minor, problem } = Number.isFinite(numbers.netAmount)
        ? parseAmount(numbers.netAmount.toFixed(decimalsOf(currency)), currency, '.')
        : parseAmount(cells.netAmount, currency, mark);
    return { person: people[0], label, minor, problem };
}

/** A table's rows as `amounts`, a map from employee id to minor units, and `problems` of `{ row, message }`. */
export function matchAmounts({ rows, rosterPath, currency }) {
    const roster = rosterAt(rosterPath);
    const filled = rows.filter(({ cells }) => cells.netAmount !== '');
    const mark = markOf(filled, currency);
    const [amounts, doubtful, problems] = [new Map(), new Set(), []];
    for (const row of filled) {
        const { person, label, minor, problem } = readRow(row, roster, currency, mark);
        const differs = amounts.has(person?.id) && amounts.get(person.id) !== minor;
        const message = problem ?? (differs && say.differs({ label }));
        if (message) problems.push({ row: row.row, message });
        if (person && message) doubtful.add(person.id);
        else if (person) amounts.set(person.id, minor);
    }
    doubtful.forEach((id) => amounts.delete(id));
    return { amounts, problems };
}
