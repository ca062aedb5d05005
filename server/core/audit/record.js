import { auditTopicOf } from '../../../rules/audit.js';
import { json } from '../../platform/database/rows.js';
import { asPhrase } from '../../platform/wording.js';

// The lookup that names an actor. One without an id is the server itself, or its operator.
const typeOf = ({ id, role }) => (id ? ({ kiosk: 'kiosk' }[role] ?? 'person') : null);

/**
 * Adds a line to the company's audit log. `action` is a dotted name such as `person.deactivated`;
 * `summary` is a phrase that says what happened to whom, without the actor, and never holds an amount or a mood.
 */
export async function audit(tx, actor, { action, subjectId = null, summary }) {
    await tx.db
        .insertInto('auditEntries')
        .values({
            seq: await tx.nextSeq(),
            companyId: actor.companyId,
            actorId: actor.id ?? null,
            actorType: typeOf(actor),
            action,
            topic: auditTopicOf(action),
            subjectId,
            summary: json(asPhrase(summary)),
            createdAt: tx.now(),
        })
        .execute();
}
