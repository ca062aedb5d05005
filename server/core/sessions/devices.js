import { hasAny } from '../../platform/database/rows.js';
import { digest, randomToken } from '../../platform/keys.js';

/*
 * A device's id is no credential. It only shows that a sign-in comes from where its person has signed in before,
 * which strangers' wrong passwords must not lock. It is known for as long as a session of it is kept, ended or not.
 */

/** Notes which device holds a session. Resolves to its id, which is a new one if it gave none. */
export async function noteDevice(ctx, sessionId, givenId) {
    const deviceId = givenId || randomToken();
    await ctx.transaction(({ db }) =>
        db
            .updateTable('sessions')
            .set({ deviceHash: digest(deviceId) })
            .where('id', '=', sessionId)
            .execute(),
    );
    return deviceId;
}

/** Whether any of these people has signed in on a device. */
export async function isKnownDevice(ctx, deviceId, people) {
    const sessions = ctx.db.selectFrom('sessions').where('deviceHash', '=', digest(deviceId));
    for (const { id } of people) if (await hasAny(sessions.where('employeeId', '=', id))) return true;
    return false;
}
