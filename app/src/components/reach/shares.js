import { numberLabel } from '../../i18n/formats';

/** How many of an audience have done what was asked: confirmed a must-read, or seen anything else. */
export const doneOf = (counts, requiresAck) => (requiresAck ? counts.acknowledged : counts.seen);

/** How many have neither done that nor been told in person. */
export const missingOf = (counts, requiresAck) => counts.audience - doneOf(counts, requiresAck) - counts.told;

/** A share in whole percent. It reads 100 only when no one is missing. */
export const percentOf = (count, whole) =>
    numberLabel(Math.floor((100 * count) / (whole || 1)) / 100, { style: 'percent' });
