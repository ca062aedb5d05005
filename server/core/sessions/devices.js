import Bowser from 'bowser';
import { hasAny } from '../../platform/database/rows.js';
import { digest, randomToken } from '../../platform/keys.js';

/*
 * A device's id is no credential. It only shows that a sign-in comes from where its person has signed in before,
 * which strangers' wrong passwords must not lock. It is known for as long as a session of it is kept, ended or not.
 */

const MOST_AGENT_LENGTH = 300;

/** The names of a `User-Agent`'s browser and system. The phone app has no browser: it calls with its system's library. */
function namesOf(userAgent) {
    if (/^okhttp\//.test(userAgent)) return { browser: null, system: 'Android' };
    if (/ CFNetwork\//.test(userAgent)) return { browser: null, system: 'iOS' };
    const { browser, os } = Bowser.parse(userAgent.slice(0, MOST_AGENT_LENGTH) || 'none');
    return { browser: browser.name || null, system: os.name || null };
}

/** Notes which device holds a session. Resolves to its id, which is a new one if it gave none. */
export async function noteDevice(ctx, sessionId, { deviceId: givenId, userAgent = '' }) {
    const deviceId = givenId || randomToken();
    await ctx.transaction(({ db }) =>
        db
            .updateTable('sessions')
            .set({ deviceHash: digest(deviceId), ...namesOf(userAgent) })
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
