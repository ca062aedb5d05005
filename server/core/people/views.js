import * as z from 'zod';
import { ROLES } from '../../../rules/roles.js';
import { groupIdsOf } from '../audiences/index.js';
import { mailFailureSchema } from '../delivery/index.js';
import { signLink } from '../files/index.js';
import { CURRENT_STATUSES, FORMER_STATUSES } from '../permissions/index.js';

export const PERSON_STATUSES = [...CURRENT_STATUSES, ...FORMER_STATUSES];

const nullableText = z.string().nullable();
const idsSchema = z.array(z.string()).nullable();

/** What any colleague may know of a person. Events carry this. */
export const colleagueSchema = z.object({
    id: z.string(),
    fullName: z.string(),
    departmentName: nullableText,
    former: z.boolean(),
    photoFileId: nullableText,
});

/** The same with a link to the photo, for one viewer. */
export const picturedColleagueSchema = colleagueSchema.extend({ photoUrl: nullableText });

export const employeeSchema = picturedColleagueSchema.extend({
    companyId: z.string(),
    employeeNumber: z.string(),
    email: nullableText,
    phone: nullableText,
    leavingDay: nullableText,
    filesUntilDay: nullableText,
    departmentId: nullableText,
    siteId: nullableText,
    siteName: nullableText,
    language: nullableText,
    groupIds: z.array(z.string()),
    role: z.enum(ROLES),
    grants: z.array(z.object({ permission: z.string(), siteIds: idsSchema, deptIds: idsSchema })),
    status: z.enum(PERSON_STATUSES),
    hasSecondFactor: z.boolean(),
    mailFailure: mailFailureSchema,
    photoPath: nullableText,
    createdAt: z.string(),
});

export const unitViewSchema = z.object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    memberCount: z.int(),
    formerCount: z.int(),
});

const photoUrlOf = (ctx, viewer, photoFileId) =>
    viewer && photoFileId ? signLink(ctx, viewer, photoFileId) : null;

/** Joins the person whose id is in `column` under the name `as`, for `colleagueOf` to read. */
export const withColleague = (column, as) => (query) =>
    query
        .leftJoin(`employees as ${as}`, `${as}.id`, column)
        .leftJoin(`departments as ${as}Department`, `${as}Department.id`, `${as}.departmentId`)
        .select([
            `${as}.fullName as ${as}FullName`,
            `${as}.status as ${as}Status`,
            `${as}.photoFileId as ${as}PhotoFileId`,
            `${as}Department.name as ${as}DepartmentName`,
        ]);

/**
 * Returns `(ctx, viewer, row) => colleague` for rows from `withColleague(column, as)` that also have
 * `<as>Id`. With no viewer the colleague has no link.
 */
export function colleagueOf(as) {
    const [id, fullName, status, photo, department] = [
        'Id',
        'FullName',
        'Status',
        'PhotoFileId',
        'DepartmentName',
    ].map((suffix) => as + suffix);
    return (ctx, viewer, row) =>
        row[id] && {
            id: row[id],
            fullName: row[fullName],
            departmentName: row[department],
            former: FORMER_STATUSES.includes(row[status]),
            photoFileId: row[photo],
            photoUrl: photoUrlOf(ctx, viewer, row[photo]),
        };
}

export const employeeView = (ctx, viewer, row) => ({
    ...row,
    groupIds: groupIdsOf(row),
    grants: row.grants ?? [],
    former: FORMER_STATUSES.includes(row.status),
    hasSecondFactor: Boolean(row.secondFactorAt),
    mailFailure: row.mailFailure ?? null,
    photoPath: row.photoFileId && `/files/${row.photoFileId}/link`,
    photoUrl: photoUrlOf(ctx, viewer, row.photoFileId),
});
