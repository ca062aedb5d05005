import * as z from 'zod';
import { personChangeSchema, unitSchema } from '../../../../rules/people.js';
import { ROLES } from '../../../../rules/roles.js';
import { excerpt } from '../../../../rules/text.js';
import { phraseOfIssue } from '../../../../rules/wording.js';
import { say } from '../wording.js';
import { addressIn, given, groupsIn, inSpokenOrder, languageReader } from './cells.js';
import { nameFields, valuesAt } from './columns.js';
import { dayReader } from './days.js';

const MOST_GROUPS = 50;
const SHARED_BY = 3;

const { name: unitName } = unitSchema.shape;
const { shape: person } = personChangeSchema;

const entrySchema = z.object({
    employeeNumber: person.employeeNumber,
    fullName: person.fullName,
    email: person.email,
    siteName: unitName.optional(),
    departmentName: unitName.optional(),
    groupNames: z.array(unitName).max(MOST_GROUPS).optional(),
});

const defined = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** An address that stands in many rows is a site's mailbox or a filler, and no one's own. */
export function sharedAddresses(grid, fields) {
    const counts = new Map();
    const numberAt = fields.indexOf('employeeNumber');
    for (const { cells } of grid.rows) {
        const address = addressIn(cells[fields.indexOf('email')])?.toLowerCase();
        if (address) counts.set(address, (counts.get(address) ?? new Set()).add(cells[numberAt]));
    }
    return [...counts].filter(([, numbers]) => numbers.size >= SHARED_BY).map(([address]) => address);
}

function nameOf(parts, names) {
    const whole = parts[names.indexOf('fullName')];
    // "Name" may be whole after all, with the first or last name repeated beside it.
    const spaced = (name) => ` ${name.replaceAll(',', '')} `;
    const isWhole = whole && parts.every((part) => spaced(whole).includes(spaced(part)));
    return isWhole ? inSpokenOrder(whole) : parts.join(' ').trim();
}

/**
 * Returns a function from a row to its record: `{ row, employeeNumber, fullName, email }` as written, and one of `entry`, with
 * only the fields that the row fills; `gone`, a phrase that says why; or `problem`, perhaps with its `kind`.
 * `isActive(title, value)` judges a status.
 */
export function recordReader(grid, fields, { isActive, shared, today, languages }) {
    const names = nameFields(grid, fields);
    const readDay = dayReader(valuesAt(grid, fields.indexOf('leavingDay')));
    const readLanguage = languageReader(languages);
    const one = (cells, field) => cells[fields.indexOf(field)];
    const all = (cells, field) =>
        fields.flatMap((own, at) => (own === field ? [[grid.titles[at], cells[at]]] : []));

    function standingOf(cells) {
        const statuses = all(cells, 'status').map(([title, value]) => ({
            title,
            value: excerpt(value, 80),
            verdict: isActive(title, value),
        }));
        const [gone, unknown] = [false, undefined].map((is) =>
            statuses.find(({ verdict }) => verdict === is),
        );
        if (gone) return { gone: say.goneByStatus({ title: gone.title, value: gone.value }) };
        const days = readDay(one(cells, 'leavingDay'));
        const value = days && excerpt(one(cells, 'leavingDay'), 40);
        if (days?.length > 0 && days.every((day) => day < today)) return { gone: say.goneByDay({ value }) };
        if (days && days.length !== 1) return { problem: say.unclearDay({ value }) };
        if (unknown)
            return {
                kind: 'status',
                problem: say.unknownStatus({ title: unknown.title, value: unknown.value }),
            };
        return { leavingDay: days?.[0] };
    }

    function entryOf(cells, { employeeNumber, fullName }, leavingDay) {
        const address = addressIn(one(cells, 'email'));
        const groupNames = all(cells, 'groups').flatMap((column) => groupsIn(...column));
        const { data, error } = entrySchema.safeParse({
            employeeNumber,
            fullName,
            email: shared.has(address?.toLowerCase()) ? undefined : address,
            siteName: given(one(cells, 'site')),
            departmentName: given(one(cells, 'department')),
            groupNames: groupNames.length > 0 ? groupNames : undefined,
        });
        if (error) return { problem: say.mendRow({ fault: phraseOfIssue(error.issues[0]) }) };
        // No one is kept out for a phone number, a language or a role that cannot be read.
        const extras = {
            phone: person.phone.safeParse(given(one(cells, 'phone'))).data,
            language: readLanguage(one(cells, 'language')),
            role: ROLES.find((role) => role === one(cells, 'role')?.toLowerCase()),
        };
        return { entry: defined({ ...data, ...extras, leavingDay }) };
    }

    function outcomeOf({ cells, fault }, who) {
        if (fault) return { problem: fault };
        const { leavingDay, ...standing } = standingOf(cells);
        if (standing.gone || standing.problem) return standing;
        if (/^\d+([.,]\d+)?e\+\d+$/i.test(who.employeeNumber))
            return { problem: say.shortened({ number: who.employeeNumber }) };
        // Such as a report's last line, "Total, 900".
        if (/^\P{L}+$/u.test(who.fullName))
            return { problem: say.notAName({ name: excerpt(who.fullName, 40) }) };
        return entryOf(cells, who, leavingDay);
    }

    return (row) => {
        const parts = names.map((field) => one(row.cells, field));
        const who = { employeeNumber: one(row.cells, 'employeeNumber'), fullName: nameOf(parts, names) };
        const email = addressIn(one(row.cells, 'email'))?.toLowerCase();
        return { row: row.row, ...who, email, ...outcomeOf(row, who) };
    };
}
