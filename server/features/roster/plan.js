import { foldText, wordsOf } from '../../../rules/text.js';
import { FIRST_ADMIN_NUMBER } from '../accounts/index.js';
import { say } from './wording.js';

// A spreadsheet drops leading zeros, so 123 and 000123 are one number.
const numberKey = (number) => number.toLowerCase().replace(/^0+(?=.)/, '');

/** The same name, or one with a middle name more. A first or last name in common is not enough: relatives have that. */
function haveOneName(...people) {
    const [shorter, longer] = people
        .map(({ fullName }) => wordsOf(fullName))
        .sort((one, other) => one.length - other.length);
    return shorter.every((word) => longer.includes(word)) && shorter.length >= Math.min(2, longer.length);
}

function changesTo(person, { departmentName, ...fields }) {
    const changes = Object.fromEntries(
        Object.entries(fields).filter(([field, value]) => value !== person[field]),
    );
    const isMoved = departmentName && foldText(departmentName) !== foldText(person.departmentName ?? '');
    return isMoved ? { ...changes, departmentName } : changes;
}

function problemWith(person, entry) {
    if (person.status === 'deactivated') return say.deactivated({ name: person.fullName });
    if (person.role === 'admin' && entry.role && entry.role !== 'admin') {
        return say.isAdmin({ name: person.fullName });
    }
    // A mistyped number must not hand one person's account and payslips to another.
    if (person.email !== entry.email && !haveOneName(person, entry)) {
        return say.numberOfAnother({ number: person.employeeNumber, name: person.fullName });
    }
    return null;
}

/**
 * Decides what a roster's rows mean. Tell it the company's people with `know`, then `decide` each row in turn:
 * `{ problem }`, `{ entry }` for someone new, or `{ person, changes }`. An empty cell changes nothing.
 */
export function rosterPlanner() {
    const [byNumber, byLooseNumber, byEmail, rowOfNumber, rowOfEmail] = Array.from(
        { length: 5 },
        () => new Map(),
    );

    function match(entry) {
        const holder = byEmail.get(entry.email);
        const numbered =
            byNumber.get(entry.employeeNumber) ?? byLooseNumber.get(numberKey(entry.employeeNumber));
        const isFirstAdmin = !numbered && holder?.employeeNumber === FIRST_ADMIN_NUMBER;
        const person = isFirstAdmin ? holder : numbered;
        if (holder && holder !== person) {
            return {
                problem: say.emailOfAnother({
                    email: entry.email,
                    name: holder.fullName,
                    number: holder.employeeNumber,
                }),
            };
        }
        if (!person) return { entry };
        const problem = problemWith(person, entry);
        const { employeeNumber } = isFirstAdmin ? entry : person;
        return problem ? { problem } : { person, changes: changesTo(person, { ...entry, employeeNumber }) };
    }

    return {
        know(person) {
            byNumber.set(person.employeeNumber, person);
            byLooseNumber.set(numberKey(person.employeeNumber), person);
            byEmail.set(person.email, person);
        },
        decide(row, entry) {
            if (entry.problem) return entry;
            const [number, { email, employeeNumber }] = [numberKey(entry.employeeNumber), entry];
            if (rowOfNumber.has(number)) {
                return {
                    problem: say.numberRepeated({ number: employeeNumber, row: rowOfNumber.get(number) }),
                };
            }
            if (rowOfEmail.has(email))
                return { problem: say.emailRepeated({ email, row: rowOfEmail.get(email) }) };
            const outcome = match(entry);
            if (!outcome.problem) {
                rowOfNumber.set(number, row);
                rowOfEmail.set(email, row);
            }
            return outcome;
        },
    };
}
