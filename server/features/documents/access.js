import { isStaff } from '../../../rules/roles.js';

/** Who sees a document: its owner, and HR. */
export const documentVisibleTo = (ctx, viewer) => (eb) =>
    eb.and({
        'documents.companyId': viewer.companyId,
        ...(!isStaff(viewer) && { 'documents.employeeId': viewer.id }),
    });
