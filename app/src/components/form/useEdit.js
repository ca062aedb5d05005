import { useState } from 'react';
import { EDITED_SINCE, changesBetween, clashesOf } from '../../../../rules/edits';
import { settleClash } from './settleClash';

const only = (input, isWanted) =>
    Object.fromEntries(Object.entries(input).filter(([name]) => isWanted(name)));

/**
 * Saves an edit form: only what changed since the form opened on `resource`, with its `revision` if it has one.
 * Where a colleague saved meanwhile, their other changes stand, and a clash is put to the person.
 *
 * `inputOf(resource)` is what the untouched form would submit. `reload()` fetches the resource afresh. `fields`
 * describes, by name, those that a colleague can change: `{ label, show?(value), bearsOn?: names }`.
 * Returns `save(input, send)`, which resolves to the result of `send(changes)`, or to the resource if nothing changed.
 */
export function useEdit({ resource, inputOf, reload, fields = {} }) {
    const [first] = useState(resource);

    async function settle(versions, changes) {
        const { mine, theirs } = versions;
        const names = clashesOf(versions, (name) => fields[name]?.bearsOn ?? []).filter(
            (name) => fields[name],
        );
        if (names.length === 0) return changes;
        const side = await settleClash(
            names.map((name) => ({ ...fields[name], mine: mine[name], theirs: theirs[name] })),
        );
        // An error with no message leaves the form as it is, unsaved.
        if (!side) throw new Error('');
        if (side === 'theirs') return only(changes, (name) => !names.includes(name));
        return { ...changes, ...only(mine, (name) => names.includes(name)) };
    }

    async function saveOver(base, changes, send) {
        if (Object.keys(changes).length === 0) return base;
        try {
            return await send({ ...changes, revision: base.revision });
        } catch (error) {
            if (error.code !== EDITED_SINCE) throw error;
        }
        const latest = await reload();
        const opened = inputOf(base);
        const versions = { opened, mine: { ...opened, ...changes }, theirs: inputOf(latest) };
        return saveOver(latest, await settle(versions, changes), send);
    }

    return (input, send) => saveOver(first, changesBetween(inputOf(first), input), send);
}
