import { foldText } from '../../../rules/text.js';
import { addUnit, unitNames } from '../../core/people/index.js';

/** The field of an entry that names each kind of unit. */
const NAMED_IN = { site: 'siteName', department: 'departmentName', group: 'groupNames' };

/** The ids of a company's units of one kind, by folded name. */
const idsOf = async (ctx, viewer, kind) =>
    new Map((await unitNames(ctx, viewer, kind)).map(({ id, name }) => [foldText(name), id]));

/** The names of one kind of unit in these entries that the company lacks. */
export async function newUnitsIn(ctx, viewer, kind, entries) {
    const known = await idsOf(ctx, viewer, kind);
    const fresh = new Map();
    for (const name of new Set(entries.flatMap((entry) => entry[NAMED_IN[kind]] ?? []))) {
        const key = foldText(name);
        if (!known.has(key) && !fresh.has(key)) fresh.set(key, name);
    }
    return [...fresh.values()];
}

/** Returns a function that turns the names of units among some fields into ids, adding the units that are new. */
export function unitResolver(tx, viewer) {
    const known = {};
    async function idOf(kind, name) {
        const ids = (known[kind] ??= await idsOf(tx, viewer, kind));
        const key = foldText(name);
        if (!ids.has(key)) ids.set(key, (await addUnit(tx, viewer, kind, { name })).id);
        return ids.get(key);
    }
    return async ({ siteName, departmentName, groupNames, ...fields }) => {
        const groupIds = new Set();
        for (const name of groupNames ?? []) groupIds.add(await idOf('group', name));
        return {
            ...fields,
            ...(siteName && { siteId: await idOf('site', siteName) }),
            ...(departmentName && { departmentId: await idOf('department', departmentName) }),
            ...(groupNames && { groupIds: [...groupIds] }),
        };
    };
}
