import { isStaff } from '../../../rules/roles.js';

/** Who sees a payslip: its owner, and HR. A recalled one is gone for both. */
export const payslipVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('payslips.companyId', '=', viewer.companyId),
        eb('payslips.recalledAt', 'is', null),
        ...(isStaff(viewer) ? [] : [eb('payslips.employeeId', '=', viewer.id)]),
    ]);

/** Who sees a batch and the files that wait in it: HR alone. */
export const batchVisibleTo = (ctx, viewer) => (eb) =>
    isStaff(viewer) ? eb('payslipBatches.companyId', '=', viewer.companyId) : eb.lit(false);
