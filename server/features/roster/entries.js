import { unitSchema, newPersonSchema } from '../../../rules/people.js';
import { wordsOf } from '../../../rules/text.js';
import { phraseOfIssue } from '../../../rules/wording.js';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

const ROLE_OF_WORD = new Map(
    Object.entries({
        employee: 'employee staff user member mitarbeiter empleado funcionario colaborador',
        hr: 'hr rh rrhh',
        admin: 'admin',
    }).flatMap(([role, words]) => words.split(' ').map((word) => [word, role])),
);
const LEFT =
    /^(inactive?|terminated|left|leaver|former|resigned|retired|deactivated|inaktiv|ausgetreten|inactif|inac?tiv[oa]|baja|desligad[oa])$/;

const plain = (text = '') => wordsOf(text).join('');

const rowSchema = newPersonSchema
    .pick({ employeeNumber: true, fullName: true, email: true })
    .extend({ departmentName: unitSchema.shape.name.optional() });

/** Beside a first or last name, a column called "Name" or "Nom" holds the other half. */
function nameColumns({ firstName, lastName, fullName }) {
    if (firstName && lastName) return ['firstName', 'lastName'];
    if (!fullName) return [];
    if (!/^(name|nome|nombre|nom|naam)\W*$/i.test(fullName)) return ['fullName'];
    return [firstName && 'firstName', 'fullName', lastName && 'lastName'].filter(Boolean);
}

/** In many staff lists "Role" is the job title, which must give no one rights. */
function holdsRoles(rows) {
    const words = rows.map(({ cells }) => plain(cells.role)).filter(Boolean);
    return words.filter((word) => ROLE_OF_WORD.has(word)).length * 2 >= words.length;
}

/** The keys of the columns that count, by field. Refuses a table that lacks one that is needed. */
export function layoutOf({ headers, rows }) {
    const names = nameColumns(headers);
    const missing = [
        !headers.employeeNumber && '"Employee number"',
        names.length === 0 && '"Name" (or "First name" and "Last name")',
        !headers.email && '"E-mail"',
    ].filter(Boolean);
    if (missing.length > 0) {
        throw invalid(say.missingColumns({ titles: missing.join(' or ') }));
    }
    const hasRoles = holdsRoles(rows);
    const keys = ['employeeNumber', ...names, 'email', 'department', hasRoles && 'role', 'status'];
    return { names, hasRoles, titles: keys.map((key) => headers[key]).filter(Boolean) };
}

/** Mail programs copy an address as "mailto:a@b.c" or "Al <a@b.c>". */
const addressIn = (text) => (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');

function nameIn(cells, names) {
    const parts = names.map((key) => cells[key]);
    // "Name" may be whole after all, with the first or last name repeated beside it.
    const isWhole =
        names.includes('fullName') && parts.every((part) => ` ${cells.fullName} `.includes(` ${part} `));
    return isWhole ? cells.fullName : parts.join(' ');
}

/** A row as `{ employeeNumber, fullName, email, departmentName?, role? }`, or as `{ problem }`. */
export function entryOf({ cells, fault }, { names, hasRoles }) {
    if (fault) return { problem: fault };
    if (LEFT.test(plain(cells.status))) return { problem: say.leftOut(cells) };
    if (/^\d+([.,]\d+)?e\+\d+$/i.test(cells.employeeNumber)) {
        return {
            problem: say.shortened({ number: cells.employeeNumber }),
        };
    }
    const { data, error } = rowSchema.safeParse({
        employeeNumber: cells.employeeNumber,
        fullName: nameIn(cells, names),
        email: addressIn(cells.email),
        ...(cells.department && { departmentName: cells.department }),
    });
    if (error) return { problem: phraseOfIssue(error.issues[0]) };
    if (!hasRoles || !plain(cells.role)) return data;
    const role = ROLE_OF_WORD.get(plain(cells.role));
    return role ? { ...data, role } : { problem: say.unknownRole() };
}
