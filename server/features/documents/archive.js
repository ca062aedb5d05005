import { documentFileName } from '../../../rules/documents.js';
import { isStaff } from '../../../rules/roles.js';
import { notFound } from '../../platform/errors.js';
import { payslipFilesOf } from '../payslips/index.js';
import { personById } from '../../core/people/index.js';
import { documentVisibleTo } from './access.js';
import { documentsOf } from './queries.js';

const FOLDERS = { contract: 'Contracts', policy: 'Policies', certificate: 'Certificates', other: 'Other' };

/** What a leaver takes along: their own documents and payslips. Shared documents stay with the company. */
export async function gatherEmployeeFile(ctx, viewer, { employeeId = viewer.id }) {
    if (employeeId !== viewer.id && !isStaff(viewer)) throw notFound('person');
    const { fullName } = await personById(ctx, viewer, employeeId);
    const documents = await documentsOf(ctx, documentVisibleTo(ctx, viewer))
        .select(['fileId', 'title', 'category'])
        .where('employeeId', '=', employeeId)
        .orderBy('seq')
        .execute();
    const payslips = await payslipFilesOf(ctx, viewer, employeeId);
    return {
        name: `${fullName} - documents and payslips`,
        entries: [
            ...documents.map((document) => ({
                fileId: document.fileId,
                name: documentFileName(document),
                folder: FOLDERS[document.category],
            })),
            ...payslips.map((payslip) => ({ ...payslip, folder: 'Payslips' })),
        ],
    };
}
