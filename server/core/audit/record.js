import { auditTopicOf } from '../../../rules/audit.js';

/**
 * Adds a line to the company's audit log. `action` is a dotted name such as `person.deactivated`;
 * `summary` says what happened to whom, without the actor, and never holds an amount or a mood.
 */
export async function audit(tx, actor, { action, subjectId = null, summary }) {
    await tx.db
        .insertInto('auditEntries')
        .values({
            seq: await tx.nextSeq(),
            companyId: actor.companyId,
            actorId: actor.id ?? null,
            action,
            topic: auditTopicOf(action),
            subjectId,
            summary,
            createdAt: tx.now(),
        })
        .execute();
}
