import { defineEndpoints } from './endpoints';

export const { useConsoleFiguresQuery, useHealthQuery } = defineEndpoints(({ read }) => ({
    consoleFigures: read({ query: () => '/console', topics: ['console'] }),
    health: read({ query: () => '/health', topics: ['console'] }),
}));
