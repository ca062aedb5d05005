import { isReleased } from '../../../rules/posts.js';
import { conflict, invalid } from '../../platform/errors.js';
import { say } from './wording.js';

const FLAGS = ['urgent', 'rollCall'];

function checkChange(before, flags) {
    if (FLAGS.some((name) => before[name] && !flags[name])) throw conflict(say.staysUrgent());
    if (before.allClearAt && flags.rollCall && !before.rollCall) throw conflict(say.isOver());
}

/** The feed's `plan` hook. While it is in force an urgent notice holds a pin, however many others there are. */
export async function planUrgency(tx, { post, before, fields }) {
    const { urgent = post.urgent, rollCall = post.rollCall, endsAt = post.endsAt } = fields;
    if (rollCall && !urgent) throw invalid(say.needsUrgent());
    const flags = { urgent: urgent || null, rollCall: rollCall || null };
    if (before && isReleased(before)) checkChange(before, flags);
    if (!urgent || post.allClearAt) return flags;
    if (endsAt) throw invalid(say.noEndDate());
    return { ...flags, pinOrder: post.pinOrder ?? (await tx.nextSeq()), pinnedUntil: null };
}
