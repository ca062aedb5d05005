import { isStaff } from '../../../rules/roles.js';

/** Who sees a request, with its thread and attachments: its author, and HR. */
export const requestVisibleTo = (ctx, viewer) => (eb) =>
    eb.and({
        'requests.companyId': viewer.companyId,
        ...(!isStaff(viewer) && { 'requests.employeeId': viewer.id }),
    });

/** The same rule, as the address of an event. */
export const followersOf = ({ companyId, employeeId }) => ({
    companyId,
    channel: 'requests',
    to: { staff: true, employeeIds: [employeeId] },
});
