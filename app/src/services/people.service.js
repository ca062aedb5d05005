import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

const topics = ['people', 'units', 'console', 'me'];

const personAction =
    (action) =>
    ({ id, ...data }) => ({ method: 'POST', url: `/people/${id}/${action}`, data });

export const {
    usePeopleInfiniteQuery,
    usePersonQuery,
    useInvitePersonMutation,
    useChangePersonMutation,
    useDeactivatePersonMutation,
    useReactivatePersonMutation,
    useNewCodeMutation,
    useSetMyPhotoMutation,
    useChangePasswordMutation,
    useMovePeopleMutation,
    useSetGrantsMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    people: readPages({ query: (params) => ({ url: '/people', params }), topics: ['people'] }),
    person: read({ query: (id) => `/people/${id}`, topics: ['people'] }),
    invitePerson: write({ query: (data) => ({ method: 'POST', url: '/people', data }), topics }),
    changePerson: write({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/people/${id}`, data }),
        topics,
    }),
    deactivatePerson: write({ query: personAction('deactivate'), topics }),
    reactivatePerson: write({ query: personAction('reactivate'), topics }),
    newCode: write({ query: personAction('code') }),
    setMyPhoto: write({ query: (data) => ({ method: 'PUT', url: '/me/photo', data }), topics }),
    changePassword: write({ query: (data) => ({ method: 'PUT', url: '/me/password', data }) }),
    movePeople: write({ query: (data) => ({ method: 'PATCH', url: '/people', data }), topics }),
    setGrants: write({
        query: ({ id, ...data }) => ({ method: 'PUT', url: `/people/${id}/grants`, data }),
        topics,
    }),
}));

refetchOn('people.changed', topics);
