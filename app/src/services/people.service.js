import { defineEndpoints, plainError } from './endpoints';
import { call } from './http.service';

async function allDepartments(cursor) {
    const { items, nextCursor } = await call({ url: '/departments', params: { cursor } });
    return nextCursor ? [...items, ...(await allDepartments(nextCursor))] : items;
}

const topics = ['people', 'departments', 'console'];

export const {
    usePeopleInfiniteQuery,
    usePersonQuery,
    useDepartmentsQuery,
    useInvitePersonMutation,
    useChangePersonMutation,
    useDeactivatePersonMutation,
    useAddDepartmentMutation,
    useRenameDepartmentMutation,
    useRemoveDepartmentMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    people: readPages({ query: (params) => ({ url: '/people', params }), topics: ['people'] }),
    person: read({ query: (id) => `/people/${id}`, topics: ['people'] }),
    departments: read({
        queryFn: () =>
            allDepartments().then(
                (data) => ({ data }),
                (error) => ({ error: plainError(error) }),
            ),
        topics: ['departments'],
    }),
    invitePerson: write({ query: (data) => ({ method: 'POST', url: '/people', data }), topics }),
    changePerson: write({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/people/${id}`, data }),
        topics,
    }),
    deactivatePerson: write({
        query: (id) => ({ method: 'POST', url: `/people/${id}/deactivate`, data: {} }),
        topics,
    }),
    addDepartment: write({ query: (data) => ({ method: 'POST', url: '/departments', data }), topics }),
    renameDepartment: write({
        query: ({ id, ...data }) => ({ method: 'PATCH', url: `/departments/${id}`, data }),
        topics,
    }),
    removeDepartment: write({ query: (id) => ({ method: 'DELETE', url: `/departments/${id}` }), topics }),
}));
