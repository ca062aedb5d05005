import { phrases } from './wording.js';

/** Why someone is missing, from furthest to nearest. */
export const REASONS = ['never_signed_in', 'not_online', 'not_seen', 'not_confirmed'];

export const standingNamed = phrases('standing', {
    never_signed_in: 'Never signed in',
    not_online: 'Not online since it was published',
    not_seen: 'Has not seen it',
    not_confirmed: 'Seen but not confirmed',
    told: 'Told in person',
    seen: 'Seen',
    confirmed: 'Confirmed',
    moved: 'No longer in the audience',
    left: 'Left the company',
});

/** Where a person stands: missing for a reason, told in person, done, or apart, having confirmed and gone. */
export const STANDINGS = Object.keys(standingNamed);

/** The `departmentId`, `siteId` or `groupId` that stands for people who have none. */
export const NO_UNIT = 'none';

export const MOST_SEEN_A_CALL = 100;

export const TREND_DAYS = 90;

/** Must-reads sort by due day; one with none sorts as this. */
export const NO_DUE_DAY = '9999-12-31';

const confirmationCounts = ({ ackVersion }, acknowledgedVersion) => (acknowledgedVersion ?? 0) >= ackVersion;

/** Whether a subject that carries the viewer's receipt waits for their confirmation. */
export const needsConfirming = (subject) =>
    subject.requiresAck && !confirmationCounts(subject, subject.acknowledgedVersion);

/** A receipt as it reads under a subject's `ackVersion`: an outdated confirmation keeps its version and loses its time. */
export const receiptUnder = (
    subject,
    { seenAt = null, acknowledgedAt = null, acknowledgedVersion = null } = {},
) => ({
    seenAt,
    acknowledgedAt: confirmationCounts(subject, acknowledgedVersion) ? acknowledgedAt : null,
    acknowledgedVersion,
});
