import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, later } from '../../../rules/days.js';
import { accessChanged } from '../../platform/events.js';
import { digest, randomToken } from '../../platform/keys.js';
import { signedOut } from './refusals.js';
import { viewerOfSession } from './viewer.js';

const ACCESS_MS = 15 * MINUTE;
const IDLE_MS = 90 * DAY;

export const accessTokenOf = (ctx, sessionId) => ctx.keys.seal('access', sessionId, ctx.nowMs() + ACCESS_MS);

export const lastRenewalOf = ({ expiresAt }) => later(expiresAt, -IDLE_MS);

/** Signs in an employee (`employeeId`) or a kiosk (`kioskId`). */
export async function startSession(tx, { companyId, employeeId = null, kioskId = null }) {
    const id = randomUUID();
    const refreshToken = randomToken();
    const expiresAt = later(tx.now(), IDLE_MS);
    await tx.db
        .insertInto('sessions')
        .values({
            id,
            companyId,
            employeeId,
            kioskId,
            refreshHash: digest(refreshToken),
            ended: false,
            expiresAt,
        })
        .execute();
    return { sessionId: id, accessToken: accessTokenOf(tx, id), refreshToken };
}

const holds = (refreshToken) => (eb) =>
    eb.or({ refreshHash: digest(refreshToken), previousHash: digest(refreshToken) });

/**
 * Rotates a refresh token. Its successor is derived from it, so a lost reply or parallel calls all get the
 * same one; a token stops working once its successor has been used.
 */
export function renewSession(ctx, refreshToken) {
    const successor = ctx.keys.sign('refresh', refreshToken);
    return ctx.transaction(async (tx) => {
        const session = await tx.db
            .updateTable('sessions')
            .set({
                previousHash: digest(refreshToken),
                refreshHash: digest(successor),
                expiresAt: later(tx.now(), IDLE_MS),
            })
            .where(holds(refreshToken))
            .where('expiresAt', '>', tx.now())
            .returning('id')
            .executeTakeFirst();
        if (!session) throw signedOut();
        const viewer = await viewerOfSession(tx, session.id);
        return { viewer, accessToken: accessTokenOf(tx, session.id), refreshToken: successor };
    });
}

/** Ends the sessions that a `where` argument picks, with their sockets and links. */
export async function endSessions(tx, which) {
    const ended = await tx.db
        .updateTable('sessions')
        .set({ ended: true })
        .where(which)
        .where('ended', '=', false)
        .returning('id')
        .execute();
    accessChanged(
        tx,
        ended.map(({ id }) => id),
    );
}

export const endSessionsOf = (tx, employeeId) => endSessions(tx, (eb) => eb('employeeId', '=', employeeId));

export const endOtherSessions = (tx, { id, sessionId }) =>
    endSessions(tx, (eb) => eb('employeeId', '=', id).and('id', '!=', sessionId));

export const endSessionHolding = (tx, refreshToken) => endSessions(tx, holds(refreshToken));

export const forgetIdleSessions = (ctx) =>
    ctx.transaction((tx) => tx.db.deleteFrom('sessions').where('expiresAt', '<=', tx.now()).execute());
