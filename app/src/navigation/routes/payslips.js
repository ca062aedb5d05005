import '../../services/payslips.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Payslip: {
        path: 'payslips/:id',
        subject: 'payslip',
        load: () => import('../../screens/employee/PayslipReaderScreen'),
    },
    UploadPayslips: {
        path: 'console/payslips/new',
        access: 'staff',
        menu: {
            group: 'documents',
            order: 0,
            title: 'Upload payslips',
            hint: 'PDFs, a ZIP or one combined PDF',
            icon: 'file-invoice-dollar',
        },
        load: () => import('../../screens/admin/UploadPayslipsScreen'),
    },
    PayslipBatches: {
        path: 'console/payslips',
        access: 'staff',
        menu: {
            group: 'documents',
            order: 1,
            title: 'Payslip batches',
            hint: 'Review, views and recall',
            icon: 'layer-group',
            figure: 'payslipsToReview',
        },
        load: () => import('../../screens/admin/PayslipBatchesScreen'),
    },
    PayslipBatch: {
        path: 'console/payslips/:id',
        access: 'staff',
        load: () => import('../../screens/admin/PayslipBatchScreen'),
    },
});
