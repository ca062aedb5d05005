import { emit } from '../../platform/events.js';
import { changeSchema, receiptSchema } from './views.js';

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
