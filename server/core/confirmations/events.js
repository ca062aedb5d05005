import { emit } from '../../platform/events.js';
import { managersOf } from './access.js';
import { unaskedAuthorOf } from './standings.js';
import { changeSchema, nothingSchema, owedSchema, receiptSchema } from './views.js';

const SHOWN_FIELDS = ['state', 'audienceId', 'title', 'requiresAck', 'ackVersion', 'ackDueDay'];

export const differsForReaders = (subject, before) =>
    SHOWN_FIELDS.some((field) => before[field] !== subject[field]);

/** Tells the open reports of those who manage a subject that its figures have moved. */
export const tellManagers = async (tx, subject) =>
    emit(tx, {
        companyId: subject.companyId,
        channel: 'reach',
        to: await managersOf(tx, subject),
        type: 'reach.updated',
        schema: changeSchema,
        data: subject,
    });

/** Tells a person's devices of their own receipt. */
export const tellReader = (tx, { companyId, id }, receipt) =>
    emit(tx, {
        companyId,
        to: { employeeIds: [id] },
        type: 'receipt.updated',
        schema: receiptSchema,
        data: receipt,
    });

export const attentionChanged = (tx, companyId, address) =>
    emit(tx, { companyId, ...address, type: 'attention.changed', schema: nothingSchema, data: {} });

/** A subject's audience as the `to` of an event or a notice. */
export const addressOf = ({ employeeId, audience }) =>
    employeeId ? { employeeIds: [employeeId] } : { audience };

/**
 * Tells a subject's audience how their must-reads have changed. A new request is sent whole, so that 10,000
 * apps need not all fetch at once. Those who lose access hear of the subject's removal, which is enough.
 */
export async function tellAudience(tx, subject, before) {
    if (before && !differsForReaders(subject, before)) return;
    const { companyId } = subject;
    const to = addressOf(subject);
    if (subject.requiresAck && subject.ackVersion > (before?.ackVersion ?? 0)) {
        const except = { employeeIds: [unaskedAuthorOf(subject)] };
        emit(tx, {
            companyId,
            to,
            except,
            type: 'attention.added',
            schema: owedSchema,
            data: { ...subject, toldDay: null },
        });
    } else if (subject.requiresAck || before?.requiresAck) attentionChanged(tx, companyId, { to });
    // A manager keeps sight of what is no longer addressed to them.
    if (before?.requiresAck)
        attentionChanged(tx, companyId, { to: await managersOf(tx, before), except: to });
}
