import '../../services/payslips.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Payslip: {
        path: 'payslips/:id',
        access: ['member', 'leaver'],
        subject: 'payslip',
        load: () => import('../../screens/employee/PayslipReaderScreen'),
    },
});
