import { MINUTE, later } from '../../../rules/days.js';
import { digest, randomToken } from '../../platform/keys.js';
import { signedOut } from './refusals.js';

/*
 * An API token acts for the admin who made it, and only while they are one. Its viewer has their `id`, the role
 * `token`, a `tokenId`, and the token's permissions as grants. Its own id stands for a `sessionId`.
 */

const PREFIX = 'hrhub_';

export const newApiToken = () => PREFIX + randomToken();

// An access token starts with a UUID.
export const isApiToken = (bearer) => bearer.startsWith(PREFIX);

/** A `where` argument over `apiTokens` joined to its maker in `employees`. */
export const makerIsAdmin = (eb) => eb.and({ 'employees.role': 'admin', 'employees.status': 'active' });

async function liveToken(ctx, column, value) {
    const token = await ctx.db
        .selectFrom('apiTokens')
        .innerJoin('employees', 'employees.id', 'apiTokens.authorId')
        .innerJoin('companies', 'companies.id', 'apiTokens.companyId')
        .selectAll('apiTokens')
        .select('companies.language')
        .where(column, '=', value)
        .where('revokedAt', 'is', null)
        .where(makerIsAdmin)
        .executeTakeFirst();
    if (!token) throw signedOut();
    return token;
}

const viewerOf = (ctx, { id, companyId, authorId, permissions, language }) => ({
    id: authorId,
    companyId,
    sessionId: id,
    tokenId: id,
    role: 'token',
    grants: permissions.map((permission) => ({ permission, siteIds: null, deptIds: null })),
    departmentId: null,
    siteId: null,
    groupIds: [],
    language: ctx.languages.of({}, { language }),
});

export const viewerOfApiTokenId = async (ctx, id) => viewerOf(ctx, await liveToken(ctx, 'apiTokens.id', id));

/** Also notes the use, to the minute. */
export async function viewerOfApiToken(ctx, bearer) {
    const token = await liveToken(ctx, 'tokenHash', digest(bearer));
    if ((token.lastUsedAt ?? '') < later(ctx.now(), -MINUTE))
        await ctx.transaction(({ db, now }) =>
            db.updateTable('apiTokens').set({ lastUsedAt: now() }).where('id', '=', token.id).execute(),
        );
    return viewerOf(ctx, token);
}
