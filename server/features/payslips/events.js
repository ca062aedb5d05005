import * as z from 'zod';
import { emit } from '../../platform/events.js';

// Events name what changed and never carry an amount.
const payslipRef = z.object({ id: z.string(), employeeId: z.string() });
const batchRef = z.object({ id: z.string() });
const progressSchema = batchRef.extend({ share: z.number() });
const filesSchema = z.object({ fileIds: z.array(z.string()) });

const toOwner = ({ companyId, employeeId }, staff = false) => ({
    companyId,
    to: { employeeIds: [employeeId], staff },
});

/** `change` is `created`, `updated`, `viewed` or `removed`. HR hears of the others through the batch. */
export const payslipChanged = (tx, change, payslip) =>
    emit(tx, {
        ...toOwner(payslip, change === 'viewed'),
        type: `payslip.${change}`,
        schema: payslipRef,
        data: payslip,
    });

/** Makes the owner's apps drop their copy of the payslip's file. */
export const fileWithdrawn = (tx, payslip) =>
    emit(tx, {
        ...toOwner(payslip),
        type: 'file.withdrawn',
        schema: filesSchema,
        data: { fileIds: [payslip.fileId] },
    });

export const batchChanged = (tx, { id, companyId }) =>
    emit(tx, {
        companyId,
        to: { staff: true },
        type: 'payslipBatch.updated',
        schema: batchRef,
        data: { id },
    });

/** Tells the uploader how far a batch is, from 0 to 1. */
export const batchProgressed = (tx, { id, companyId, uploaderId }, share) =>
    emit(tx, {
        ...toOwner({ companyId, employeeId: uploaderId }),
        type: 'payslipBatch.progress',
        schema: progressSchema,
        data: { id, share },
    });
