import { defineEndpoints } from './endpoints';

export const { useConsoleFiguresQuery } = defineEndpoints(({ read }) => ({
    consoleFigures: read({ query: () => '/console', topics: ['console'] }),
}));
