import { INVITE_DAYS, inviteLink } from '../../../rules/accounts.js';
import { DAY, later } from '../../../rules/days.js';
import { toCsv } from '../../platform/csv.js';
import { inSteps } from '../../platform/database/steps.js';
import { word } from '../../platform/wording.js';
import { audit } from '../../core/audit/index.js';
import { codeOf, employeesOf, issueInvites, lockRoster, openInvites } from '../../core/people/index.js';
import { codeTitle, say } from './wording.js';
import { CURRENT_STATUSES } from '../../core/permissions/index.js';

/** The ids of a query's people in the order in which codes are handed out: by site, department and name. */
export async function inHandOutOrder(people) {
    const lastIfNone = (order) => order.asc().nullsLast();
    const rows = await people
        .clearSelect()
        .select('employees.id')
        .orderBy('sites.sortName', lastIfNone)
        .orderBy('departments.sortName', lastIfNone)
        .orderBy('employees.sortName')
        .orderBy('employees.id')
        .execute();
    return rows.map(({ id }) => id);
}

/**
 * Those of these people who still work here, in order. Each who has not joined has a `code`, which from now works for its
 * full time. An open code stays the same, since it may have been mailed. One who has joined gets none: it would reset them.
 */
export const withCodes = (ctx, viewer, ids) =>
    ctx.transaction(async (tx) => {
        await lockRoster(tx, viewer);
        const people = await employeesOf(tx, viewer)
            .select(openInvites(tx).select('nonce').whereRef('employeeId', '=', 'employees.id').as('nonce'))
            .where('employees.id', 'in', ids)
            .where('status', 'in', CURRENT_STATUSES)
            .execute();
        const invited = people.filter(({ status }) => status === 'invited');
        const [open, lapsed] = [true, false].map((has) =>
            invited.filter(({ nonce }) => Boolean(nonce) === has),
        );
        const idsOf = (some) => some.map(({ id }) => id);
        const expiresAt = later(tx.now(), INVITE_DAYS * DAY);
        if (open.length > 0)
            await tx.db
                .updateTable('invites')
                .set({ expiresAt })
                .where('employeeId', 'in', idsOf(open))
                .execute();
        for (const person of open) person.code = codeOf(tx, person.nonce);
        (await issueInvites(tx, idsOf(lapsed))).forEach((code, at) => (lapsed[at].code = code));
        const byId = new Map(people.map((person) => [person.id, person]));
        return ids.flatMap((id) => byId.get(id) ?? []);
    });

export async function exportCodes(ctx, { viewer }) {
    const fields = Object.keys(codeTitle);
    const rows = [];
    for await (const ids of inSteps(
        await inHandOutOrder(employeesOf(ctx, viewer).where('status', '=', 'invited')),
    ))
        for (const person of await withCodes(ctx, viewer, ids)) {
            const cells = { ...person, link: inviteLink(viewer.origin, person.code) };
            if (person.code) rows.push(fields.map((field) => cells[field]));
        }
    const summary = say.codesExported({ count: rows.length });
    await ctx.transaction((tx) => audit(tx, viewer, { action: 'people.codes', summary }));
    const body = await toCsv([fields.map((field) => word(codeTitle[field](), viewer.language)), ...rows]);
    return { body, size: body.length };
}
