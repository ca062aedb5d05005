import { keepOffline } from '../store/keptQueries';
import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

export const { usePayslipsInfiniteQuery, usePayslipQuery } = defineEndpoints(({ read, readPages }) => ({
    payslips: readPages({
        query: (employeeId) => ({ url: '/payslips', params: { employeeId, limit: 100 } }),
        topics: ['payslips'],
    }),
    payslip: read({ query: (id) => `/payslips/${id}`, topics: ['payslips'] }),
}));

keepOffline('payslips', (employeeId) => employeeId);

['payslip.created', 'payslip.updated', 'payslip.removed'].forEach((type) => refetchOn(type, ['payslips']));
