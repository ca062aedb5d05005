/*
 * Two people may edit one thing at once. `opened`, `mine` and `theirs` are the same form's input: as it was opened,
 * as this person left it, and as it would be opened now.
 */

/** The code of the 409 that answers a PATCH whose `revision` is no longer the resource's. */
export const EDITED_SINCE = 'edited_since';

const isSame = (one, other) => JSON.stringify(one ?? null) === JSON.stringify(other ?? null);

/** The fields of `after` that differ from `before`. */
export const changesBetween = (before, after) =>
    Object.fromEntries(Object.entries(after).filter(([name, value]) => !isSame(before[name], value)));

/**
 * The names of the fields over which the two must agree: those that both changed, and those that only the other
 * changed but which bear on a change of mine, as an audience bears on a text. `bearsOn(name)` lists those.
 */
export function clashesOf({ opened, mine, theirs }, bearsOn = () => []) {
    const myChanges = changesBetween(opened, mine);
    return Object.keys(changesBetween(opened, theirs)).filter(
        (name) =>
            !isSame(mine[name], theirs[name]) && [name, ...bearsOn(name)].some((one) => one in myChanges),
    );
}
