import { emit } from '../../platform/events.js';
import { addresseesOf } from './access.js';
import { changeSchema, nothingSchema, receiptSchema } from './views.js';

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

/** Tells the audience of a must-read that what waits for them may have changed. It names no subject: some may have lost access. */
export const tellAudience = (tx, subject) =>
    subject?.requiresAck &&
    subject.isLive &&
    emit(tx, {
        companyId: subject.companyId,
        to: addresseesOf(subject),
        type: 'attention.changed',
        schema: nothingSchema,
        data: {},
    });
