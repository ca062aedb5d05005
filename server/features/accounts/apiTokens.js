import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { apiTokenSchema } from '../../../rules/accounts.js';
import { lookUp } from '../../../rules/wording.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { json } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { NO_CONTENT, pageOf } from '../../platform/http/schemas.js';
import { digest } from '../../platform/keys.js';
import { audit } from '../../core/audit/index.js';
import { makerIsAdmin, newApiToken } from '../../core/sessions/index.js';
import { pageFields } from '../../platform/http/listFields.js';
import { say } from './wording.js';

const listedSchema = z.object({
    id: z.string(),
    name: z.string(),
    permissions: z.array(z.string()),
    makerName: z.string(),
    isWorking: z.boolean(),
    createdAt: z.string(),
    lastUsedAt: z.string().nullable(),
});

/** The name under which a token is in the audit log. A revoked token's row stays for it. */
export async function tokenNames(ctx, ids) {
    const tokens = await ctx.db
        .selectFrom('apiTokens')
        .select(['id', 'name'])
        .where('id', 'in', ids)
        .execute();
    return tokens.map(({ id, name }) => ({ id, title: name, name: say.tokenName({ name }) }));
}

const auditToken = (tx, viewer, id, action, phrase, params) =>
    audit(tx, viewer, {
        action,
        subjectId: id,
        summary: phrase({ name: lookUp('token', id, 'title'), ...params }),
    });

const makeToken = (ctx, viewer, { name, permissions }) =>
    ctx.transaction(async (tx) => {
        const [id, token] = [randomUUID(), newApiToken()];
        await tx.db
            .insertInto('apiTokens')
            .values({
                id,
                seq: await tx.nextSeq(),
                companyId: viewer.companyId,
                authorId: viewer.id,
                name,
                permissions: json(permissions),
                tokenHash: digest(token),
                createdAt: tx.now(),
            })
            .execute();
        await auditToken(tx, viewer, id, 'token.made', say.tokenMade, { permissions });
        return { id, name, permissions, token };
    });

async function listTokens(ctx, { companyId }, page) {
    const tokens = ctx.db
        .selectFrom('apiTokens')
        .innerJoin('employees', 'employees.id', 'apiTokens.authorId')
        .selectAll('apiTokens')
        .select((eb) => ['fullName as makerName', eb.parens(makerIsAdmin(eb)).as('isWorking')])
        .where('apiTokens.companyId', '=', companyId)
        .where('revokedAt', 'is', null);
    return mapPage(await paginate(tokens, page, { by: { 'apiTokens.seq': 'number' } }), (token) => ({
        ...token,
        isWorking: Boolean(token.isWorking),
    }));
}

const revokeToken = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        const revoked = await tx.db
            .updateTable('apiTokens')
            .set({ revokedAt: tx.now() })
            .where((eb) => eb.and({ id, companyId: viewer.companyId }))
            .where('revokedAt', 'is', null)
            .returning('id')
            .executeTakeFirst();
        found(revoked, say.noToken());
        await auditToken(tx, viewer, id, 'token.revoked', say.tokenRevoked);
    });

export const apiTokenRoutes = [
    {
        method: 'GET',
        url: '/api-tokens',
        access: 'administer',
        summary: 'List the API tokens, newest first',
        query: z.object(pageFields),
        response: pageOf(listedSchema),
        handler: (ctx, { viewer, query }) => listTokens(ctx, viewer, query),
    },
    {
        method: 'POST',
        url: '/api-tokens',
        access: 'administer',
        summary: 'Make an API token. Only this answer has the token itself',
        body: apiTokenSchema,
        status: 201,
        response: listedSchema
            .pick({ id: true, name: true, permissions: true })
            .extend({ token: z.string() }),
        handler: (ctx, { viewer, body }) => makeToken(ctx, viewer, body),
    },
    {
        method: 'DELETE',
        url: '/api-tokens/:id',
        access: 'administer',
        summary: 'Revoke an API token',
        response: NO_CONTENT,
        handler: (ctx, { viewer, params }) => revokeToken(ctx, viewer, params.id),
    },
];
