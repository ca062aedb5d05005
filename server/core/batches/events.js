import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { WHOLE_COMPANY } from '../permissions/index.js';

const batchRef = z.object({ id: z.string() });
const progressSchema = batchRef.extend({ share: z.number() });

/** Those who may see a batch, as an address. */
export const reviewersOf = ({ kind, uploaderId }) => ({
    employeeIds: [uploaderId],
    permission: kind.permission,
    over: WHOLE_COMPANY,
});

export const batchChanged = (tx, batch) =>
    emit(tx, {
        companyId: batch.companyId,
        to: reviewersOf(batch),
        type: `${batch.kind.type}.updated`,
        schema: batchRef,
        data: { id: batch.id },
    });

/** Tells the uploader how far a batch is, from 0 to 1. */
export const batchProgressed = (tx, { kind, id, companyId, uploaderId }, share) =>
    emit(tx, {
        companyId,
        to: { employeeIds: [uploaderId] },
        type: `${kind.type}.progress`,
        schema: progressSchema,
        data: { id, share },
    });
