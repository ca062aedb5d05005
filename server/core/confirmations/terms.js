import { invalid } from '../../platform/errors.js';
import { SUBJECT_TYPES } from './subjectTypes.js';
import { say } from './wording.js';

const NO_TERMS = { state: 'draft', requiresAck: false, ackDueDay: null };

function dueDayOf(before, given, { requiresAck, asksAgain, firstDay }) {
    if (!requiresAck && given.ackDueDay) throw invalid(say.dueWithoutAsking());
    if (!requiresAck) return null;
    const { ackDueDay = before.ackDueDay } = given;
    if (!ackDueDay || ackDueDay >= firstDay) return ackDueDay;
    // One that goes out by its schedule does so even when the server was stopped past the day.
    if (ackDueDay !== before.ackDueDay || (before.state === 'draft' && !given.isTimed))
        throw invalid(say.duePast());
    // A day that has passed belonged to the earlier request.
    return asksAgain ? null : ackDueDay;
}

/** Refuses terms that a new subject could not be given, for a caller that saves it later. */
export const checkDueDay = (terms, firstDay) =>
    void dueDayOf(NO_TERMS, terms, { requiresAck: terms.requiresAck, firstDay });

/**
 * A subject's terms after a change. Only a real change of its content outdates confirmations, whether it was made
 * while they were asked for or not. `firstDay` is the earliest day on which it can be due.
 */
export function nextTerms(before = NO_TERMS, { subjectType, version }, given, firstDay) {
    const { requiresAck = before.requiresAck, askAgain = true } = given;
    const isFirst = before.state === 'draft';
    const changedVersion =
        isFirst || (askAgain && version > before.version) ? version : before.changedVersion;
    const follows = isFirst || requiresAck || SUBJECT_TYPES[subjectType].versionsAreNews;
    const ackVersion = follows ? changedVersion : before.ackVersion;
    const asksAgain = !isFirst && ackVersion > before.ackVersion;
    const ackDueDay = dueDayOf(before, given, { requiresAck, asksAgain, firstDay });
    return { requiresAck, changedVersion, ackVersion, ackDueDay };
}
