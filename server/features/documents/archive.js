import { documentFileName, FILE_RIGHTS } from '../../../rules/documents.js';
import { lookUp } from '../../../rules/wording.js';
import { notFound } from '../../platform/errors.js';
import { payslipFilesOf } from '../payslips/index.js';
import { signedEntries } from '../signatures/index.js';
import { recordEntries } from '../../core/confirmations/index.js';
import { personById } from '../../core/people/index.js';
import { can, placeOf } from '../../core/permissions/index.js';
import { documentVisibleTo } from './access.js';
import { categoryName } from './categories.js';
import { documentsOf } from './queries.js';
import { say } from './wording.js';

/**
 * What a leaver takes along: their own documents, payslips and confirmations. Shared documents stay with the company.
 * Someone else gets the part that their rights over that person open.
 */
export async function gatherEmployeeFile(ctx, viewer, { employeeId = viewer.id }) {
    const person = await personById(ctx, viewer, employeeId);
    const hasRight = FILE_RIGHTS.some((permission) => can(viewer, permission, placeOf(person)));
    if (employeeId !== viewer.id && !hasRight) throw notFound(say.noPerson());
    const documents = await documentsOf(ctx, documentVisibleTo(ctx, viewer))
        .select(['fileId', 'title', 'category'])
        .where('employeeId', '=', employeeId)
        .orderBy('seq')
        .execute();
    const payslips = await payslipFilesOf(ctx, viewer, employeeId);
    return {
        name: say.zipName({ owner: lookUp('person', employeeId) }),
        entries: [
            ...documents.map((document) => ({
                fileId: document.fileId,
                name: documentFileName(document),
                folder: categoryName(document.category),
            })),
            ...(await signedEntries(ctx, viewer, person)),
            ...payslips.map((payslip) => ({ ...payslip, folder: say.payslipsFolder() })),
            ...(await recordEntries(ctx, viewer, person)),
        ],
    };
}
