import { defineEndpoints } from './endpoints';

export const { useAuditEntriesInfiniteQuery } = defineEndpoints(({ readPages }) => ({
    auditEntries: readPages({ query: (params) => ({ url: '/audit', params }), topics: ['audit'] }),
}));
