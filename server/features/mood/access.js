import { WHOLE_COMPANY, can } from '../../core/permissions/index.js';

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

export const mayWatchClimate = (ctx, viewer) => can(viewer, 'climate', WHOLE_COMPANY);

/** The same rule, as the address of an event. */
export const watchersOf = (companyId) => ({
    companyId,
    channel: 'climate',
    to: { permission: 'climate', over: WHOLE_COMPANY },
});
