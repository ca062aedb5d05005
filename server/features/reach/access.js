import { found } from '../../platform/errors.js';
import { canSeeSubject, subjectIsVisible } from '../../platform/subjects.js';
import { audienceIncludes, audienceOf } from '../people/index.js';

/** A tracked subject, whoever asks: for jobs, and for callers who have checked access. */
export const trackedSubject = (ctx, subjectId) =>
    ctx.db.selectFrom('trackedSubjects').selectAll().where('subjectId', '=', subjectId).executeTakeFirst();

/** The tracked subjects that the viewer may see, by each subject's own rule. */
export const trackedFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('trackedSubjects')
        .selectAll('trackedSubjects')
        .where(subjectIsVisible(ctx, viewer, 'trackedSubjects'));

/** One of them, or a 404. */
export const subjectFor = async (ctx, viewer, type, id) =>
    found((await canSeeSubject(ctx, viewer, type, id)) && (await trackedSubject(ctx, id)), type);

/** A subject's audience, as the `to` of an event or a notice. */
export const addresseesOf = ({ employeeId, audienceDeptIds }) =>
    employeeId ? { employeeIds: [employeeId] } : audienceOf(audienceDeptIds);

/** The same rule from the other side, as two `where` arguments that each have an index: for the viewer alone, and for a group. */
export const addressedTo = (ctx, viewer) => [
    (eb) => eb('trackedSubjects.employeeId', '=', viewer.id),
    (eb) =>
        eb('trackedSubjects.employeeId', 'is', null).and(
            audienceIncludes(ctx, 'trackedSubjects.audienceDeptIds', viewer.departmentId)(eb),
        ),
];
