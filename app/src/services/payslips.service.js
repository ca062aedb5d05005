import { keepOffline } from '../store/keptQueries';
import { refetchOn } from '../store/liveEvents';
import { api, defineEndpoints } from './endpoints';

export const { usePayslipsInfiniteQuery, usePayslipQuery, useRecallPayslipMutation } = defineEndpoints(
    ({ read, readPages, write }) => ({
        payslips: readPages({
            query: (employeeId) => ({ url: '/payslips', params: { employeeId, limit: 100 } }),
            topics: (employeeId) => ['payslips', `payslipsOf:${employeeId}`],
        }),
        payslip: read({ query: (id) => `/payslips/${id}`, topics: (id) => ['payslips', `payslip:${id}`] }),
        recallPayslip: write({
            query: (id) => ({ method: 'POST', url: `/payslips/${id}/recall` }),
            topics: ['payslips', 'batches'],
        }),
    }),
);

/** One of the person's own payslips, from the list that is kept on the device. */
export const selectOwnPayslip = (state, id) =>
    api.endpoints.payslips
        .select(state.session.employee?.id)(state)
        .data?.pages.flatMap(({ items }) => items)
        .find((payslip) => payslip.id === id);

keepOffline('payslips', { argOf: (employeeId) => employeeId, forLeavers: true });

for (const change of ['created', 'updated', 'viewed', 'removed'])
    refetchOn(`payslip.${change}`, ({ id, employeeId }) => [`payslipsOf:${employeeId}`, `payslip:${id}`]);
