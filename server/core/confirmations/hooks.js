/*
 * A feature takes part in confirming by declaring `confirmHooks` in its feature.js. They hear of every type of subject:
 *
 *   check(tx, { viewer, subject, body })          refuses a confirmation by throwing, or returns more of its line's `details`
 *   saved(tx, { viewer, subject, body, isNew })   after it; `isNew` is false for a repeat, which adds no line
 *   report(ctx, { viewer, subject })              returns more fields of a subject's reach
 *   remark({ kind, details })                     a phrase that says what a line is, in lists and on certificates
 *
 * The fields that these add to the call and to the report are declared where the feature calls `reachRoutes`.
 */

export async function runHooks(ctx, name, given) {
    const results = {};
    for (const hooks of ctx.registry.confirmHooks) Object.assign(results, await hooks[name]?.(ctx, given));
    return results;
}

/** What the features have to say of a stored line, as phrases. */
export function remarksOn(ctx, { kind, details }) {
    const line = { kind, details: JSON.parse(details ?? '{}') };
    return ctx.registry.confirmHooks.flatMap(({ remark }) => remark?.(line) || []);
}
