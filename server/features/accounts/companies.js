import { randomUUID } from 'node:crypto';
import { hasAny } from '../../platform/database/rows.js';
import { forbidden } from '../../platform/errors.js';
import { sameSecret } from '../../platform/keys.js';
import { addPerson } from '../../core/people/index.js';
import { hashPassword } from './passwords.js';
import { acceptInvite } from './signIn.js';
import { say } from './wording.js';

const MOOD_MIN_GROUP = 5;
export const FIRST_ADMIN_NUMBER = 'ADMIN';

export const createCompany = (ctx, { name, timeZone, currency, adminName, adminEmail }) =>
    ctx.transaction(async (tx) => {
        const companyId = randomUUID();
        await tx.db
            .insertInto('companies')
            .values({
                id: companyId,
                name,
                timeZone,
                currency,
                moodMinGroup: MOOD_MIN_GROUP,
                rosterRevision: 0,
                createdAt: tx.now(),
            })
            .execute();
        const admin = {
            employeeNumber: FIRST_ADMIN_NUMBER,
            fullName: adminName,
            email: adminEmail,
            role: 'admin',
        };
        const { inviteCode } = await addPerson(tx, { companyId }, admin);
        return { companyId, inviteCode };
    });

/** The token of the one-time set-up link, or null once a company exists. */
export const setupToken = async (ctx) =>
    (await hasAny(ctx.db.selectFrom('companies'))) ? null : ctx.keys.sign('setup', 'first company');

async function checkSetupToken(ctx, token) {
    const expected = await setupToken(ctx);
    if (!expected || !sameSecret(token, expected)) throw forbidden(say.wrongSetupLink());
}

export async function setUpFirstCompany(ctx, { token, password, ...company }) {
    await checkSetupToken(ctx, token);
    const passwordHash = await hashPassword(password);
    return ctx.transaction(async (tx) => {
        await tx.lock('setup');
        await checkSetupToken(tx, token);
        const { inviteCode } = await createCompany(tx, company);
        return acceptInvite(tx, inviteCode, passwordHash);
    });
}
