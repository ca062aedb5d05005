import { defineEndpoints, plainError } from './endpoints';
import { call } from './http.service';

const topics = ['people', 'units', 'me'];
// "Shop 2" comes before "Shop 10".
const natural = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

async function allUnits({ kind, permission }, cursor) {
    const { items, nextCursor } = await call({ url: `/${kind}s`, params: { permission, cursor } });
    return nextCursor ? [...items, ...(await allUnits({ kind, permission }, nextCursor))] : items;
}

/** A unit's `kind` is `department`, `site` or `group`. */
export const {
    useUnitsQuery,
    useAddUnitMutation,
    useRenameUnitMutation,
    useRemoveUnitMutation,
    useAudiencePreviewQuery,
    useAudienceMembersQuery,
} = defineEndpoints(({ read, write }) => ({
    units: read({
        queryFn: (which) =>
            allUnits(which).then(
                (units) => ({ data: units.sort((one, other) => natural.compare(one.name, other.name)) }),
                (error) => ({ error: plainError(error) }),
            ),
        topics: ['units'],
    }),
    addUnit: write({ query: ({ kind, ...data }) => ({ method: 'POST', url: `/${kind}s`, data }), topics }),
    renameUnit: write({
        query: ({ kind, id, name }) => ({ method: 'PATCH', url: `/${kind}s/${id}`, data: { name } }),
        topics,
    }),
    removeUnit: write({ query: ({ kind, id }) => ({ method: 'DELETE', url: `/${kind}s/${id}` }), topics }),
    audiencePreview: read({
        query: (data) => ({ method: 'POST', url: '/audiences/preview', data }),
        topics: ['people'],
    }),
    audienceMembers: read({
        query: (data) => ({ method: 'POST', url: '/audiences/people', data }),
        topics: ['people'],
    }),
}));
