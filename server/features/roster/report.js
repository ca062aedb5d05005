import * as z from 'zod';
import { ROLES } from '../../../rules/roles.js';
import { ROSTER_FIELDS } from '../../../rules/roster.js';
import { excerpt } from '../../../rules/text.js';
import { inSteps } from '../../platform/database/steps.js';
import { word } from '../../platform/wording.js';

const nullableText = z.string().nullable();
const texts = z.array(z.string());
const role = z.enum(ROLES);
const listOf = (shape) => z.array(z.object(shape));

const named = { fullName: z.string(), employeeNumber: z.string() };
const placed = { id: z.string(), ...named, siteName: nullableText, departmentName: nullableText };
const entry = { ...placed, row: z.int(), id: nullableText, email: nullableText, role };

export const reportSchema = z.object({
    created: listOf({ ...entry, inviteCode: nullableText }),
    updated: listOf({ ...entry, changed: texts }),
    problems: listOf({
        row: z.int(),
        ...named,
        kind: z.enum(['fault', 'gone', 'leaver', 'status', 'confirm']),
        message: z.string(),
    }),
    unchanged: z.int(),
    deactivated: z.int(),
    leavers: listOf({ ...placed, reason: z.string() }),
    absent: listOf(placed),
    rights: listOf({ row: z.int(), ...named, from: role, role }),
    toConfirm: listOf({
        row: z.int(),
        id: z.string(),
        ...named,
        email: nullableText,
        was: z.object({ fullName: z.string(), email: nullableText }),
    }),
    questions: listOf({
        title: z.string(),
        value: z.string(),
        count: z.int(),
        isActive: z.boolean().nullable(),
    }),
    table: listOf({ title: z.string(), field: z.enum(ROSTER_FIELDS).nullable(), samples: texts }),
    missing: texts,
    sharedAddresses: texts,
    newSites: texts,
    newDepartments: texts,
    newGroups: texts,
});

const NOT_GIVEN = {
    id: null,
    inviteCode: null,
    email: null,
    siteName: null,
    departmentName: null,
    role: 'employee',
};

const whoIn = ({ row, employeeNumber, fullName }) => ({
    row,
    employeeNumber: excerpt(employeeNumber, 32),
    fullName: excerpt(fullName),
});

const byName = (people) => people.toSorted((one, other) => (one.sortName < other.sortName ? -1 : 1));

/** The part of an import's answer that tells of its rows and people. */
export async function reportOf({ steps, additions, updates, leavers, absent, deactivated = 0 }, language) {
    const problems = [];
    for await (const some of inSteps([...steps, ...additions].filter(({ problem }) => problem)))
        for (const { record, kind = 'fault', problem } of some)
            problems.push({ ...whoIn(record), kind, message: word(problem, language) });
    return {
        created: additions
            .filter((step) => step.entry)
            .map(({ record, ...step }) => ({ ...NOT_GIVEN, row: record.row, ...step, ...step.entry })),
        updated: updates.map(({ record, person, changes }) => ({
            row: record.row,
            ...person,
            ...changes,
            changed: Object.keys(changes),
        })),
        problems,
        unchanged: steps.filter(({ person }) => person).length - updates.length,
        deactivated,
        leavers: byName(leavers).map((person) => ({ ...person, reason: word(person.reason, language) })),
        absent: byName(absent),
        rights: steps
            .filter(({ rights }) => rights)
            .map(({ record, rights }) => ({ ...whoIn(record), ...rights })),
        toConfirm: steps
            .filter(({ doubted }) => doubted)
            .map(({ record, doubted }) => ({
                ...whoIn(record),
                id: doubted.id,
                email: record.entry.email ?? null,
                was: doubted,
            })),
    };
}
