import { wordAll } from '../../platform/wording.js';

/*
 * A feature takes part in confirming by declaring `confirmHooks` in its feature.js. They hear of every type of subject:
 *
 *   check(tx, { viewer, subject, body })          refuses a confirmation by throwing, or returns more of its line's `details`;
 *                                                 a returned `{ refusal }` is thrown once the hook's own writes are committed
 *   saved(tx, { viewer, subject, body, isNew })   after it; `isNew` is false for a repeat, which adds no line
 *   checkTelling(tx, { subject })                 refuses, by throwing, to record that people were told in person
 *   report(ctx, { viewer, subject })              returns more fields of a subject's reach
 *   content(ctx, { subject, language })           returns what it says in e-mail and on paper: `{ title, text, mailsText }`
 *   remark({ kind, details })                     a phrase that says what a line is, in lists and on certificates
 *
 * The fields that these add to the call and to the report are declared where the feature calls `reachRoutes`.
 */

export async function runHooks(ctx, name, given) {
    const results = {};
    for (const hooks of ctx.registry.confirmHooks) Object.assign(results, await hooks[name]?.(ctx, given));
    return results;
}

function remarksOn(ctx, { kind, details }) {
    const line = { kind, details: JSON.parse(details ?? '{}') };
    return ctx.registry.confirmHooks.flatMap(({ remark }) => remark?.(line) || []);
}

/** Stored lines, each with the `remarks` that the features have on it, in words. */
export async function withRemarks(ctx, lines, language) {
    const remarks = lines.map((line) => remarksOn(ctx, line));
    const words = (await wordAll(ctx, remarks.flat(), language)).values();
    return lines.map((line, at) => ({ ...line, remarks: remarks[at].map(() => words.next().value) }));
}
