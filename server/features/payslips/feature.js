import { batchesOf } from '../../core/batches/index.js';
import { payslipVisibleTo } from './access.js';
import { amountsRoute } from './amounts/setAmounts.js';
import { payslipBatches } from './batchKind.js';
import { payslipLetter } from './delivery.js';
import { notePayslipOpened } from './opening.js';
import { titlesOf } from './queries.js';
import { payslipRoutes } from './routes.js';

const batches = batchesOf(payslipBatches);

export const { jobs, figures } = batches;

export const routes = [...payslipRoutes, ...batches.routes, amountsRoute];

export const subjects = {
    ...batches.subjects,
    payslip: { table: 'payslips', visibleTo: payslipVisibleTo, onFileLink: notePayslipOpened },
};

export const lookups = { payslip: titlesOf };

export const letters = { payslip: payslipLetter };

export { holdings } from './holdings.js';
