import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks } from '../../platform/database/rows.js';

// A payroll is worked through in small steps, so that everyone else's calls are served in between.
export const WRITES_A_STEP = 25;
const READS_A_STEP = 250;

export async function* inSteps(list, size = READS_A_STEP) {
    for (const chunk of inChunks(list, size)) {
        yield chunk;
        await nextTurn();
    }
}

/** A query's rows, some at a time, in the order of a unique column that it selects. */
export async function* pagesOf(query, column, size = READS_A_STEP) {
    const field = column.split('.').at(-1);
    const sorted = query.orderBy(column).limit(size);
    let rows = await sorted.execute();
    while (rows.length > 0) {
        yield rows;
        if (rows.length < size) return;
        await nextTurn();
        rows = await sorted.where(column, '>', rows.at(-1)[field]).execute();
    }
}

/** A transaction in which no one else changes the company's payslips or batches. */
export const payrollStep = (ctx, { companyId }, work) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`payslips:${companyId}`);
        return work(tx);
    });
