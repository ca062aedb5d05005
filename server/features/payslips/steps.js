// Few enough that a feed read does not wait long behind one.
export const WRITES_A_STEP = 25;

/** A transaction in which no one else changes the company's payslips or batches. */
export const payrollStep = (ctx, { companyId }, work) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`payslips:${companyId}`);
        return work(tx);
    });
