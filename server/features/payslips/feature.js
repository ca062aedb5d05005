import { batchVisibleTo, payslipVisibleTo } from './access.js';

export { routes } from './routes.js';

export const subjects = {
    payslip: { table: 'payslips', visibleTo: payslipVisibleTo },
    payslipBatch: { table: 'payslipBatches', visibleTo: batchVisibleTo },
};
