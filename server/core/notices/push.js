import { emit } from '../../platform/events.js';
import { noticeSchema, wordNotices } from './views.js';

/**
 * The server's side of the push gateway: hands each `{ notice, employeeIds }` to its people's devices after
 * the commit. With no vendor, the way to a device is its open socket. A person who has turned the notice's
 * kind off still gets it, for their badge, marked `silent`.
 */
export async function sendPush(tx, deliveries) {
    const everyone = deliveries.flatMap(({ employeeIds }) => employeeIds);
    if (everyone.length === 0) return;
    const mutes = await tx.db
        .selectFrom('mutedKinds')
        .selectAll()
        .where('employeeId', 'in', everyone)
        .execute();
    const muted = new Set(mutes.map(({ employeeId, kind }) => `${employeeId} ${kind}`));
    const notices = await wordNotices(
        tx,
        deliveries.map(({ notice }) => notice),
    );
    for (const [at, notice] of notices.entries()) {
        const { employeeIds } = deliveries[at];
        for (const silent of [false, true]) {
            const to = {
                employeeIds: employeeIds.filter((id) => muted.has(`${id} ${notice.kind}`) === silent),
            };
            if (to.employeeIds.length === 0) continue;
            const data = { ...notice, silent };
            emit(tx, {
                companyId: notice.companyId,
                to,
                type: 'notification.created',
                schema: noticeSchema,
                data,
            });
        }
    }
}

/** Records that the device of this sign-in shows notifications, or with no token that it does not. */
export const setPushToken = (ctx, { id: employeeId, sessionId }, token) =>
    ctx.transaction(({ db }) =>
        token
            ? db
                  .insertInto('pushTokens')
                  .values({ sessionId, employeeId, token })
                  .onConflict((clash) => clash.column('sessionId').doUpdateSet({ token }))
                  .execute()
            : db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute(),
    );

const isSignedIn = ({ exists, selectFrom }) =>
    exists(
        selectFrom('sessions')
            .select('sessions.id')
            .whereRef('sessions.id', '=', 'pushTokens.sessionId')
            .where('sessions.ended', '=', false),
    );

/** A selection over `employees`: how many of the person's signed-in devices show notifications. */
export const pushDevices = (eb) =>
    eb
        .selectFrom('pushTokens')
        .select(eb.fn.countAll().as('count'))
        .whereRef('pushTokens.employeeId', '=', 'employees.id')
        .where(isSignedIn)
        .as('pushDevices');

export const forgetStaleTokens = (ctx) =>
    ctx.transaction(({ db }) =>
        db
            .deleteFrom('pushTokens')
            .where((eb) => eb.not(isSignedIn(eb)))
            .execute(),
    );
