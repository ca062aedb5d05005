/*
 * A holding is one kind of thing that HR Hub keeps about a person. Each module declares its own, as
 * `holdings: { posts: { ... } }`, with any of:
 * - `title`: the maker of its phrase, and `rowsOf(ctx, person, viewer)`: a query for what the viewer may be shown of it.
 *   A row's `at` and `text`, which may be a phrase, are what a person reads; the rest goes into the JSON too.
 * - `filesOf(ctx, person, viewer)`: the `{ fileId, name? }` or `{ name, make }` that go with it.
 * - `erase(tx, { person, actor, aliases })`, where `aliases` are the names and addresses that the person has had.
 *   One that `isKept` has no name or text to erase, and stays. One that `isErasedLast` is needed by the others.
 * - `retained`: `{ kindsOf(ctx, viewer), rowsOf(ctx, kind) }`, if a retention period can be set for each of its
 *   `{ kind, name }`. `rowsOf` selects `employeeId`. Its `erase` then also takes a `kind`, to erase that alone.
 */

const holdingsIn = (ctx) =>
    Object.entries(ctx.registry.holdings).map(([key, holding]) => ({ key, ...holding }));

export const shownHoldings = (ctx) =>
    holdingsIn(ctx)
        .filter(({ rowsOf }) => rowsOf)
        .sort((one, other) => Boolean(other.isErasedLast) - Boolean(one.isErasedLast));

/** Features go before the core that they stand on. */
export const erasers = (ctx) =>
    holdingsIn(ctx)
        .filter(({ erase }) => erase)
        .reverse()
        .sort((one, other) => Boolean(one.isErasedLast) - Boolean(other.isErasedLast));

/** Every `{ kind, name, holding }` for which a period can be set. */
export async function retainedKinds(ctx, viewer) {
    const kinds = [];
    for (const holding of holdingsIn(ctx).filter(({ retained }) => retained))
        kinds.push(...(await holding.retained.kindsOf(ctx, viewer)).map((kind) => ({ ...kind, holding })));
    return kinds;
}
