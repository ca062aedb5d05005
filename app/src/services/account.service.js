import { defineEndpoints } from './endpoints';

export const accountApi = defineEndpoints(({ read }) => ({
    me: read({ query: () => '/me', topics: ['me'] }),
}));
