import { sql } from 'kysely';
import { paginate } from '../../platform/database/paging.js';
import { managedBy, ownPeople, shownOf } from './access.js';
import { withRemarks } from './hooks.js';

/* The record as people read it: each line with the names and the version that it stands for. */

export const BY_NUMBER = { 'recordLines.number': 'number' };

const namedLines = (ctx) =>
    ctx.db
        .selectFrom('recordLines')
        .innerJoin('employees', 'employees.id', 'recordLines.employeeId')
        .selectAll('recordLines')
        .select(['employees.fullName', 'employees.employeeNumber', 'employees.status']);

/** A subject's lines, less those of anyone who has moved out of the viewer's scope. */
export const linesOfSubject = (ctx, viewer, subject) =>
    namedLines(ctx).where('recordLines.subjectId', '=', subject.subjectId).where(ownPeople(viewer, subject));

/** Those of a person's lines that the viewer may know of, each with what it confirmed. */
export const linesOfPerson = (ctx, viewer, person) =>
    namedLines(ctx)
        .innerJoin('trackedSubjects', 'trackedSubjects.subjectId', 'recordLines.subjectId')
        .innerJoin('subjectVersions', (join) =>
            ['subjectId', 'version', 'contentHash'].reduce(
                (on, name) => on.onRef(`subjectVersions.${name}`, '=', `recordLines.${name}`),
                join,
            ),
        )
        .select([
            'subjectVersions.title',
            'text',
            'format',
            'translations',
            'files',
            'trackedSubjects.state',
            'ackVersion',
        ])
        .where('recordLines.employeeId', '=', person.id)
        .where(shownOf(ctx, viewer, person));

/** A page of either, the newest first. */
export async function pageOfLines(ctx, viewer, lines, page, view = (line) => line) {
    const { items, nextCursor } = await paginate(lines, page, { by: BY_NUMBER, direction: 'desc' });
    return { items: (await withRemarks(ctx, items, viewer.language)).map(view), nextCursor };
}

/** A page of what was deleted after someone had confirmed it, and so is found nowhere else. */
export const listDeleted = (ctx, viewer, page) =>
    paginate(
        ctx.db
            .selectFrom('trackedSubjects')
            .selectAll()
            .where('state', '=', sql.lit('deleted'))
            .where(managedBy(viewer)),
        page,
        { by: { seq: 'number' }, direction: 'desc' },
    );
