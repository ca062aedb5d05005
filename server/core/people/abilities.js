import { GRANTABLE } from '../../../rules/permissions.js';
import { can, placeOf, FORMER_STATUSES } from '../permissions/index.js';

/** What a viewer may do on a person's page. */
export function abilitiesOver(viewer, person) {
    const holds = (permission) => can(viewer, permission, placeOf(person));
    return {
        edit: holds('people'),
        grant: holds('administer') && person.role === 'employee' && person.status !== 'left',
        seeDocuments: holds('documents'),
        seePayslips: holds('payslips'),
        seeConfirmations: holds('announce') || holds('documents'),
        seeRequests: holds('requests'),
        // It takes every right that opens some part of what is held about them.
        exportData:
            FORMER_STATUSES.includes(person.status) && [...GRANTABLE, 'moderate', 'climate'].every(holds),
        erase: holds('administer'),
    };
}
