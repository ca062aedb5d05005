import { preparedFor } from '../permissions/index.js';
import { found } from '../../platform/errors.js';
import { subjectIsVisible } from '../../platform/subjects.js';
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

const rowsById = preparedFor((ctx, viewer, $) => trackedFor(ctx, viewer).where('subjectId', '=', $.id));

/** One of them, or undefined. */
export const findSubject = async (ctx, viewer, id) => (await rowsById(ctx, viewer, { id }))[0];

/** One of them of this type, or a 404. */
export async function subjectFor(ctx, viewer, type, id) {
    const subject = await findSubject(ctx, viewer, id);
    return found(subject?.subjectType === type && subject, type);
}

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
