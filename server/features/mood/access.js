import { isStaff } from '../../../rules/roles.js';

/**
 * An admin who saw a reset code may be the one now signed in, so the account no longer shows the anonymous
 * entries from before that reset.
 */
export const isHiddenFrom = ({ resetByAdminAt }, { anonymous, savedAt }) =>
    anonymous && resetByAdminAt !== null && savedAt <= resetByAdminAt;

/** The same rule, as a `where` argument: the entries that an account shows. */
export const entryShownTo =
    ({ id, resetByAdminAt }) =>
    (eb) =>
        eb('employeeId', '=', id).and(eb('anonymous', '=', false).or('savedAt', '>', resetByAdminAt ?? ''));

export const mayWatchClimate = (ctx, viewer) => isStaff(viewer);
