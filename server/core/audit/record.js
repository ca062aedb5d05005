import { auditTopicOf } from './topics.js';
import { inChunks } from '../../platform/database/rows.js';
import { storedPhrase } from '../../platform/wording.js';

// The lookup that names an actor. One without an id is the server itself, or its operator.
const typeOf = ({ id, role }) => (id ? ({ kiosk: 'kiosk', token: 'token' }[role] ?? 'person') : null);

/** The first person whom a summary names, in a parameter or in a phrase within it. */
function personIn(value) {
    if (value?.type === 'person') return value.id;
    return Object.values(value?.params ?? {})
        .map(personIn)
        .find(Boolean);
}

/**
 * Adds a line to the company's audit log. `action` is a dotted name such as `person.deactivated`;
 * `summary` is a phrase that says what happened to whom, without the actor, and never holds an amount or a mood.
 */
export const audit = (tx, actor, line) => auditEach(tx, actor, [line]);

export async function auditEach(tx, actor, lines) {
    for (const chunk of inChunks(lines)) {
        const seqs = await tx.nextSeqs(chunk.length);
        const rows = chunk.map(({ action, subjectId = null, summary }, at) => ({
            seq: seqs[at],
            companyId: actor.companyId,
            actorId: actor.tokenId ?? actor.id ?? null,
            actorType: typeOf(actor),
            action,
            topic: auditTopicOf(action),
            subjectId,
            aboutId: personIn(summary) ?? null,
            summary: storedPhrase(summary),
            createdAt: tx.now(),
        }));
        await tx.db.insertInto('auditEntries').values(rows).execute();
    }
}
