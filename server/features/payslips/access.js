import { ownerInScope } from '../../core/permissions/index.js';

/** Who manages a payslip, and keeps its record after a recall: those with the right over its owner. */
export const payslipManagedBy = (viewer) => (eb) =>
    eb('payslips.companyId', '=', viewer.companyId).and(
        ownerInScope(viewer, 'payslips', 'payslips.employeeId')(eb),
    );

/** Who sees a payslip: they, and its owner. A recalled one is gone for both. */
export const payslipVisibleTo = (ctx, viewer) => (eb) =>
    eb.and([
        eb('payslips.companyId', '=', viewer.companyId),
        eb('payslips.recalledAt', 'is', null),
        eb('payslips.employeeId', '=', viewer.id).or(
            ownerInScope(viewer, 'payslips', 'payslips.employeeId')(eb),
        ),
    ]);
