import { countOf } from '../../platform/database/rows.js';
import { batchVisibleTo, payslipVisibleTo } from './access.js';
import { batchRoutes } from './batchRoutes.js';
import { waitingEntries } from './entries.js';
import { notePayslipOpened, notePreview } from './opening.js';
import { payslipRoutes } from './routes.js';

export const routes = [...payslipRoutes, ...batchRoutes];

export const subjects = {
    payslip: { table: 'payslips', visibleTo: payslipVisibleTo, onFileLink: notePayslipOpened },
    payslipBatch: { table: 'payslipBatches', visibleTo: batchVisibleTo, onFileLink: notePreview },
};

export const figures = {
    payslipsToReview: { access: 'payslips', count: (ctx, viewer) => countOf(waitingEntries(ctx, viewer)) },
};
