import QRCode from 'qrcode';
import { MINUTE } from '../../../rules/days.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { accessChanged } from '../../platform/events.js';
import { randomToken } from '../../platform/keys.js';
import { audit } from '../../core/audit/index.js';
import { queueLetters } from '../../core/delivery/index.js';
import {
    auditPerson,
    companyOf,
    findAdmin,
    personById,
    tellOfRoster,
    updatePerson,
} from '../../core/people/index.js';
import { ANY_SCOPE, holdersOf } from '../../core/permissions/index.js';
import { endOtherSessions, endSessionsOf } from '../../core/sessions/index.js';
import { checkPassword } from './passwords.js';
import {
    authenticatorOf,
    checkFactor,
    factorOf,
    keyCheckOf,
    lockFactor,
    newRecoveryCodes,
    spendFactor,
    stepOf,
    updateFactor,
} from './secondFactors.js';
import { say } from './wording.js';

/* Turning a second factor on and off: by its owner, by an admin, and by the operator. */

const SET_UP_MS = 30 * MINUTE;

const ticketPurpose = ({ sessionId }) => `second factor set-up ${sessionId}`;

async function noteFactor(tx, actor, id, columns, action, phrase) {
    await updatePerson(tx, id, columns);
    await auditPerson(tx, actor, { id }, action, phrase);
    accessChanged(tx, [id]);
    tellOfRoster(tx, actor, { employeeIds: [id] });
}

/** A new secret for an authenticator app. Nothing is stored until `finishSetUp` gets the `ticket` back with a code. */
export async function startSetUp(ctx, viewer, { password }) {
    const { email, employeeNumber } = await checkPassword(ctx, viewer, password);
    const nonce = randomToken();
    const issuer = `${(await companyOf(ctx, viewer)).name} HR Hub`.replaceAll(':', ' ');
    const app = authenticatorOf(ctx, nonce, { issuer, label: email ?? employeeNumber });
    return {
        ticket: ctx.keys.seal(ticketPurpose(viewer), nonce, ctx.nowMs() + SET_UP_MS),
        secret: app.secret.base32,
        uri: String(app),
        qrCode: await QRCode.toDataURL(String(app), { scale: 8 }),
    };
}

export async function finishSetUp(ctx, viewer, { ticket, secondFactor }) {
    const { value: nonce, expiresMs = 0 } = ctx.keys.unseal(ticketPurpose(viewer), ticket) ?? {};
    if (expiresMs <= ctx.nowMs()) throw invalid(say.setUpExpired());
    const lastStep = stepOf(ctx, nonce, secondFactor);
    if (lastStep === null) throw forbidden(say.wrongFactor(), 'wrong_second_factor');
    const { recoveryCodes, recoveryHashes } = newRecoveryCodes();
    await ctx.transaction(async (tx) => {
        await lockFactor(tx, viewer.id);
        if (await factorOf(tx, viewer.id)) throw conflict(say.factorIsOn());
        await tx.db
            .insertInto('secondFactors')
            .values({
                employeeId: viewer.id,
                nonce,
                keyCheck: keyCheckOf(tx, nonce),
                lastStep,
                recoveryHashes,
            })
            .execute();
        const columns = { secondFactorAt: tx.now(), secondFactorResetAt: null };
        await noteFactor(tx, viewer, viewer.id, columns, 'secondFactorOn', say.factorOn);
        await endOtherSessions(tx, viewer);
    });
    return { recoveryCodes };
}

export async function removeFactor(tx, actor, id, { byAnother = false } = {}) {
    await lockFactor(tx, id);
    if (!(await factorOf(tx, id))) throw conflict(say.factorIsOff());
    await tx.db.deleteFrom('secondFactors').where('employeeId', '=', id).execute();
    const columns = { secondFactorAt: null, secondFactorResetAt: byAnother ? tx.now() : null };
    await noteFactor(tx, actor, id, columns, 'secondFactorOff', say.factorOff);
}

/** Runs `work(tx)` for a viewer who has given both their password and a code. */
async function withBothFactors(ctx, viewer, { password, secondFactor }, work) {
    const { secondFactorAt } = await checkPassword(ctx, viewer, password);
    if (!secondFactorAt) throw conflict(say.factorIsOff());
    await checkFactor(ctx, viewer.id, secondFactor);
    return ctx.transaction(async (tx) => {
        await spendFactor(tx, viewer.id, secondFactor);
        return work(tx);
    });
}

export const turnFactorOff = (ctx, viewer, proof) =>
    withBothFactors(ctx, viewer, proof, (tx) => removeFactor(tx, viewer, viewer.id));

export const renewRecoveryCodes = (ctx, viewer, proof) =>
    withBothFactors(ctx, viewer, proof, async (tx) => {
        const { recoveryCodes, recoveryHashes } = newRecoveryCodes();
        await updateFactor(tx, viewer.id, { recoveryHashes });
        return { recoveryCodes };
    });

/** For a lost phone. It never goes unseen: it is logged, signs the person out, and is told by e-mail and in the app. */
async function resetFactor(tx, actor, id) {
    const { companyId } = actor;
    await removeFactor(tx, actor, id, { byAnother: true });
    await endSessionsOf(tx, id);
    // About the company, so that the letter with a new code does not take its place.
    const about = { subjectType: 'company', subjectId: companyId };
    await queueLetters(tx, { companyId, kind: 'secondFactorReset', ...about, employeeIds: [id] });
}

export const factorResetLetter = (ctx, { company }) => ({
    subject: say.factorResetSubject(),
    paragraphs: [say.factorResetText({ company: company.name })],
});

export const resetFactorOf = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        await personById(tx, viewer, id);
        if (id === viewer.id) throw conflict(say.notOwnFactor());
        await resetFactor(tx, viewer, id);
    });

/** For the operator. Resolves to `{ companyId }`. */
export const resetFactorOfAdmin = (ctx, which) =>
    ctx.transaction(async (tx) => {
        const { id, companyId } = await findAdmin(tx, which);
        await resetFactor(tx, { companyId }, id);
        return { companyId };
    });

/** While it is required, someone with rights over others and no second factor can do nothing but set one up. */
export const requireFactor = (ctx, viewer, { required }) =>
    ctx.transaction(async (tx) => {
        if (required && !(await factorOf(tx, viewer.id))) throw conflict(say.ownFactorFirst());
        if (required === Boolean((await companyOf(tx, viewer)).secondFactorRequiredAt)) return;
        await tx.db
            .updateTable('companies')
            .set({ secondFactorRequiredAt: required ? tx.now() : null })
            .where('id', '=', viewer.companyId)
            .execute();
        const summary = required ? say.factorRequired() : say.factorOptional();
        await audit(tx, viewer, { action: 'company.secondFactor', summary });
        const holders = await holdersOf(tx, viewer.companyId, 'directory', ANY_SCOPE);
        accessChanged(
            tx,
            holders.map(({ id }) => id),
        );
        tellOfRoster(tx, viewer);
    });
