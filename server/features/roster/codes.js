import { inviteLink } from '../../../rules/accounts.js';
import { toCsv } from '../../platform/csv.js';
import { audit } from '../../core/audit/index.js';
import { codeOf, issueInvites, lockRoster, openInvites } from '../../core/people/index.js';
import { say } from './wording.js';

const ROWS_A_TURN = 500;
const TITLES = ['Employee number', 'Name', 'E-mail', 'Code', 'Link'];

/** The rows of the next people who have not joined, each with a code that works. */
async function rowsAfter(tx, viewer, lastNumber = '') {
    await lockRoster(tx, viewer);
    const people = await tx.db
        .selectFrom('employees')
        .select(['id', 'employeeNumber', 'fullName', 'email'])
        .select(openInvites(tx).select('nonce').whereRef('employeeId', '=', 'employees.id').as('nonce'))
        .where((eb) => eb.and({ companyId: viewer.companyId, status: 'invited' }))
        .where('employeeNumber', '>', lastNumber)
        .orderBy('employeeNumber')
        .limit(ROWS_A_TURN)
        .execute();
    const lapsed = people.filter(({ nonce }) => !nonce).map(({ id }) => id);
    const renewed = await issueInvites(tx, lapsed);
    return people.map(({ employeeNumber, fullName, email, nonce }) => {
        const code = nonce ? codeOf(tx, nonce) : renewed.shift();
        return [employeeNumber, fullName, email, code, inviteLink(viewer.origin, code)];
    });
}

export async function exportCodes(ctx, { viewer }) {
    const rows = [];
    let next;
    do {
        next = await ctx.transaction((tx) => rowsAfter(tx, viewer, rows.at(-1)?.[0]));
        rows.push(...next);
    } while (next.length === ROWS_A_TURN);
    const summary = say.codesExported({ count: rows.length });
    await ctx.transaction((tx) => audit(tx, viewer, { action: 'people.codes', summary }));
    const body = await toCsv([TITLES, ...rows]);
    return { body, size: body.length };
}
