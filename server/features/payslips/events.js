import * as z from 'zod';
import { emit } from '../../platform/events.js';

// Events name what changed and never carry an amount.
const payslipRef = z.object({ id: z.string(), employeeId: z.string() });
const filesSchema = z.object({ fileIds: z.array(z.string()) });

/** `change` is `created`, `updated`, `viewed` or `removed`. It goes to the owner, and to the address `others`. */
export const payslipChanged = (tx, change, payslip, others) =>
    emit(tx, {
        companyId: payslip.companyId,
        to: { employeeIds: [payslip.employeeId], ...others },
        type: `payslip.${change}`,
        schema: payslipRef,
        data: payslip,
    });

/** Makes the owner's apps drop their copy of a file. */
export const fileWithdrawn = (tx, { companyId, employeeId }, fileId) =>
    emit(tx, {
        companyId,
        to: { employeeIds: [employeeId] },
        type: 'file.withdrawn',
        schema: filesSchema,
        data: { fileIds: [fileId] },
    });
