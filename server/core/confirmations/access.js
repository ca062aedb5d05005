import { found } from '../../platform/errors.js';
import { subjectIsVisible } from '../../platform/subjects.js';
import { audienceInScope, audienceIncludes, extentOf } from '../audiences/index.js';
import { can, inScope, ownerInScope, placeOf, preparedFor } from '../permissions/index.js';
import { subjectOf } from './subjects.js';
import { MANAGING_PERMISSIONS, SUBJECT_TYPES } from './subjectTypes.js';
import { say } from './wording.js';

const isOut = (eb) => eb('trackedSubjects.state', '!=', 'draft');
const isShared = (eb) => eb('trackedSubjects.employeeId', 'is', null);

/** A `where` argument over `trackedSubjects`: one of the types passes `test(permission)` for the right that manages it. */
const byType = (test) => (eb) =>
    eb.or(
        Object.entries(SUBJECT_TYPES).map(([type, { permission }]) =>
            eb.and([eb('trackedSubjects.subjectType', '=', type), test(permission, eb)]),
        ),
    );

/** Who reads a subject's reach and record, even once it is deleted: whoever has the right over all its readers. */
export const managedBy = (viewer) => (eb) =>
    eb.and([
        eb('trackedSubjects.companyId', '=', viewer.companyId),
        byType((permission) =>
            eb.or([
                eb.and([isShared(eb), audienceInScope(viewer, permission, 'trackedSubjects.audienceId')(eb)]),
                eb.and([
                    eb.not(isShared(eb)),
                    ownerInScope(viewer, permission, 'trackedSubjects.employeeId')(eb),
                ]),
            ]),
        )(eb),
    ]);

/** The same people, as the `to` of an event. */
export const managersOf = async (ctx, subject) => ({
    permission: SUBJECT_TYPES[subject.subjectType].permission,
    over: await extentOf(ctx, subject.audience),
});

const readableRows = preparedFor((ctx, viewer, $) =>
    ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where('subjectId', '=', $.id)
        .where(isOut)
        .where(subjectIsVisible(ctx, viewer, 'trackedSubjects')),
);

/** The row of a subject that the viewer may read, by that subject's own rule, or undefined. */
export const findReadable = async (ctx, viewer, id) => (await readableRows(ctx, viewer, { id }))[0];

/** A subject of this type that the viewer manages, or a 404. */
export async function managedSubject(ctx, viewer, subjectType, subjectId) {
    const row = await ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where((eb) => eb.and({ subjectType, subjectId }))
        .where(isOut)
        .where(managedBy(viewer))
        .executeTakeFirst();
    return subjectOf(ctx, found(row, say.gone({ subjectType })));
}

/** The same, or a shared must-read that the viewer can read: a site's lead passes on what the whole company is told. */
export async function tellableSubject(ctx, viewer, subjectType, subjectId) {
    const row = await ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where((eb) => eb.and({ subjectType, subjectId, state: 'live' }))
        .where((eb) =>
            eb.or([
                managedBy(viewer)(eb),
                eb.and([
                    isShared(eb),
                    eb('requiresAck', '=', true),
                    subjectIsVisible(ctx, viewer, 'trackedSubjects')(eb),
                ]),
            ]),
        )
        .executeTakeFirst();
    return subjectOf(ctx, found(row, say.gone({ subjectType })));
}

/** A `where` argument over `employees`: those over whom the viewer has the right that manages a subject. */
export const ownPeople = (viewer, { subjectType }) => inScope(viewer, SUBJECT_TYPES[subjectType].permission);

const managesSubjectOf = (viewer, table) => (eb) =>
    eb.exists(
        eb
            .selectFrom('trackedSubjects')
            .select('trackedSubjects.subjectId')
            .whereRef('trackedSubjects.subjectId', '=', `${table}.subjectId`)
            .where(managedBy(viewer)),
    );

/** Who opens a file that is kept only for the record. */
export const keptVersionVisibleTo = (ctx, viewer) => managesSubjectOf(viewer, 'subjectVersions');

/** A signed sheet has other people's names on it, so those who were told do not see it. */
export const tellingVisibleTo = (ctx, viewer) => (eb) =>
    eb.or([eb('tellings.authorId', '=', viewer.id), managesSubjectOf(viewer, 'tellings')(eb)]);

/** The person whose confirmations the viewer may list, or a 404: themselves, or one of their people. */
export async function personFor(ctx, viewer, id) {
    const person = await ctx.db
        .selectFrom('employees')
        .select(['id', 'companyId', 'fullName', 'employeeNumber', 'status', 'departmentId', 'siteId'])
        .where((eb) => eb.and({ id, companyId: viewer.companyId }))
        .executeTakeFirst();
    const isAllowed = (permission) => can(viewer, permission, placeOf(person));
    return found(
        person && (id === viewer.id || MANAGING_PERMISSIONS.some(isAllowed)) && person,
        say.noPerson(),
    );
}

/** A `where` argument over `trackedSubjects`: what the viewer may know of in that person's list. */
export const shownOf = (ctx, viewer, person) => (eb) =>
    person.id === viewer.id
        ? eb.lit(true)
        : eb.and([
              byType((permission) => eb.lit(can(viewer, permission, placeOf(person))))(eb),
              eb.or([managedBy(viewer)(eb), subjectIsVisible(ctx, viewer, 'trackedSubjects')(eb)]),
          ]);

/** Whom a subject asks, as two `where` arguments that each have an index: its owner, and its audience less its author. */
export const addressedTo = (person) => [
    (eb) => eb('trackedSubjects.employeeId', '=', person.id),
    (eb) =>
        eb.and([
            isShared(eb),
            eb('trackedSubjects.authorId', 'is distinct from', person.id),
            audienceIncludes('trackedSubjects.audienceId', person)(eb),
        ]),
];
