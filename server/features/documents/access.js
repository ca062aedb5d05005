import { isStaff } from '../../../rules/roles.js';
import { audienceIncludes, audienceOf } from '../../core/people/index.js';

/** The two ways in which a document is a person's: their own, and shared with an audience that they are in. */
export const waysToHold = (ctx, person) => [
    (eb) => eb('documents.employeeId', '=', person.id),
    (eb) =>
        eb('documents.employeeId', 'is', null).and(
            audienceIncludes(ctx, 'documents.audienceDeptIds', person.departmentId)(eb),
        ),
];

/** Who sees a document: those who hold it, and HR, until it is recalled. This decides every way to one. */
export const documentVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('documents.companyId', '=', viewer.companyId),
        eb('documents.recalledAt', 'is', null),
        ...(isStaff(viewer) ? [] : [eb.or(waysToHold(ctx, viewer).map((way) => way(eb)))]),
    ]);

/** HR keeps the record of a recalled document, to see who had opened it. */
export const recordVisibleTo = (ctx, viewer) =>
    isStaff(viewer)
        ? (eb) => eb('documents.companyId', '=', viewer.companyId)
        : documentVisibleTo(ctx, viewer);

/** Only HR reads a replaced file: it may have been replaced because it was the wrong one. */
export const versionVisibleTo = (ctx, viewer) => (eb) =>
    eb.exists(
        eb
            .selectFrom('documents')
            .select('documents.id')
            .whereRef('documents.id', '=', 'documentVersions.documentId')
            .where(documentVisibleTo(ctx, viewer))
            .$if(!isStaff(viewer), (all) => all.whereRef('documents.fileId', '=', 'documentVersions.id')),
    );

/** Those who hold a document, as the `to` of a notice. */
export const holdersOf = ({ employeeId, audienceDeptIds }) =>
    employeeId ? { employeeIds: [employeeId] } : audienceOf(audienceDeptIds);

/** Those who see it, as the `to` of an event. */
export const readersOf = (document) => ({ ...holdersOf(document), staff: true });

/** An employee sees every access to their own file, but not which colleagues read a shared one. */
export const openerShownTo = (viewer, document) =>
    isStaff(viewer) || document.employeeId ? undefined : viewer.id;
