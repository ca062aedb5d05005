import { REPEATABLE_FIELDS } from '../../../../rules/roster.js';
import { ROLES } from '../../../../rules/roles.js';
import { ROSTER_COLUMNS } from '../../../core/people/onThread.js';
import { invalid } from '../../../platform/errors.js';
import { titleReader } from '../../../platform/tables/header.js';
import { say } from '../wording.js';

/* What a table's columns are is a list, `fields`, with one of ROSTER_FIELDS or null for each. */

const readTitle = titleReader(ROSTER_COLUMNS);

export const valuesAt = ({ rows }, at) => rows.map(({ cells }) => cells[at]).filter(Boolean);

const mostly = (values, pattern) => values.filter((value) => pattern.test(value)).length * 2 > values.length;

/** A column's `{ key, rank }` by its title, unless its values say otherwise. */
function guessOne(grid, at) {
    const guess = readTitle(grid.titles[at]);
    if (!guess) return {};
    const values = valuesAt(grid, at);
    // "Employee" and "Worker" hold a name in one export and a number in the next.
    if (guess.key === 'fullName' && !/n[ao]m|nazw/i.test(grid.titles[at]) && mostly(values, /^\S*\d$/))
        return { key: 'employeeNumber', rank: Infinity };
    // In many lists "Role" is the job title, and one of the jobs may well be called "Admin".
    if (guess.key === 'role' && !values.every((value) => ROLES.includes(value.toLowerCase()))) return {};
    return { ...guess, isEmpty: values.length === 0 };
}

const isSurer = (one, other) =>
    one.isEmpty === other.isEmpty ? one.rank < other.rank : Boolean(other.isEmpty);

export function guessFields(grid) {
    const guesses = grid.titles.map((_, at) => guessOne(grid, at));
    return guesses.map((guess, at) => {
        if (REPEATABLE_FIELDS.includes(guess.key)) return guess.key;
        const beats = (rival, place) =>
            rival.key === guess.key && (isSurer(rival, guess) || (place < at && !isSurer(guess, rival)));
        return guess.key && !guesses.some(beats) ? guess.key : null;
    });
}

/** `fields` with a caller's `columns` laid over them: for a field its title or titles, or null for none. */
export function withChosen({ titles }, fields, columns) {
    const result = fields.map((field) => (columns[field] === undefined ? field : null));
    for (const [field, given] of Object.entries(columns)) {
        const chosen = [given ?? []].flat();
        if (chosen.length > 1 && !REPEATABLE_FIELDS.includes(field)) throw invalid(say.oneColumn({ field }));
        for (const title of chosen) {
            if (!titles.includes(title)) throw invalid(say.noSuchColumn({ title }));
            result[titles.indexOf(title)] = field;
        }
    }
    return result;
}

/** The fields that make up the name, in order. Beside a first or last name, "Name" or "Nom" holds the other half. */
export function nameFields({ titles }, fields) {
    const [first, last] = ['firstName', 'lastName'].map((field) => fields.includes(field) && field);
    if (first && last) return [first, last];
    const title = titles[fields.indexOf('fullName')];
    if (!title) return [];
    if (!/^(name|nome|nombre|nom|naam)\W*$/i.test(title)) return ['fullName'];
    return [first, 'fullName', last].filter(Boolean);
}
