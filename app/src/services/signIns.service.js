import { defineEndpoints } from './endpoints';
import { call } from './http.service';

export const {
    useDevicesInfiniteQuery,
    useEndDeviceMutation,
    useSecondFactorQuery,
    useResetFactorMutation,
    useRequireFactorMutation,
    useApiTokensInfiniteQuery,
    useRevokeTokenMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    devices: readPages({ query: () => ({ url: '/me/devices' }), topics: ['devices'] }),
    endDevice: write({
        query: (id) => ({ method: 'DELETE', url: `/me/devices/${id}` }),
        topics: ['devices'],
    }),
    secondFactor: read({ query: () => '/me/second-factor', topics: ['me'] }),
    resetFactor: write({
        query: (id) => ({ method: 'DELETE', url: `/people/${id}/second-factor` }),
        topics: ['people'],
    }),
    requireFactor: write({
        query: (required) => ({ method: 'PUT', url: '/company/second-factor', data: { required } }),
        topics: ['me'],
    }),
    apiTokens: readPages({ query: () => ({ url: '/api-tokens' }), topics: ['apiTokens'] }),
    revokeToken: write({
        query: (id) => ({ method: 'DELETE', url: `/api-tokens/${id}` }),
        topics: ['apiTokens'],
    }),
}));

// These carry secrets, which stay out of the store.
export const startFactor = (data) => call({ method: 'POST', url: '/me/second-factor/start', data });
export const finishFactor = (data) => call({ method: 'PUT', url: '/me/second-factor', data });
export const removeFactor = (data) => call({ method: 'POST', url: '/me/second-factor/remove', data });
export const renewRecoveryCodes = (data) => call({ method: 'POST', url: '/me/recovery-codes', data });
export const makeApiToken = (data) => call({ method: 'POST', url: '/api-tokens', data });
