import { emit } from '../../platform/events.js';
import { addresseesOf } from './access.js';
import { changeSchema, mustReadSchema, nothingSchema, receiptSchema } from './views.js';

/** Tells HR's open reports that a subject's figures have moved. */
export const tellHr = (tx, subject) =>
    emit(tx, {
        companyId: subject.companyId,
        channel: 'reach',
        to: { staff: true },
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

/**
 * Tells a subject's audience how their must-reads have changed. A new request is sent whole, so that 10,000
 * apps need not all fetch at once. Those who lose access hear of the subject's removal, which is enough.
 */
export function tellAudience(tx, subject, before) {
    const address = { companyId: subject.companyId, to: addresseesOf(subject) };
    const changed = { ...address, type: 'attention.changed', schema: nothingSchema, data: {} };
    if (subject.requiresAck && subject.ackVersion > (before?.ackVersion ?? 0)) {
        emit(tx, { ...address, type: 'attention.added', schema: mustReadSchema, data: subject });
    } else if (subject.requiresAck || before?.requiresAck) emit(tx, changed);
    // HR keeps sight of what is no longer addressed to them.
    if (before?.requiresAck) emit(tx, { ...changed, to: { staff: true }, except: address.to });
}
