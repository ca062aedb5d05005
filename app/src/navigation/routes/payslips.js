import '../../services/payslips.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Payslip: {
        path: 'payslips/:id',
        subject: 'payslip',
        load: () => import('../../screens/employee/PayslipReaderScreen'),
    },
});
