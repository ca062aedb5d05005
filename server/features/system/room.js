import { DAY, later } from '../../../rules/days.js';
import { notify, withdrawNotices } from '../../core/notices/index.js';
import { WHOLE_COMPANY } from '../../core/permissions/index.js';
import { say } from './wording.js';

// What people need on a full disk: to get in, to read, to take access away and to make room.
const ESSENTIAL =
    /^(GET |HEAD |DELETE |POST \/auth\/|POST \/files\/links$)|\/(acknowledge|deactivate|recall|hide)$/;

/** Keeps the last of the disk for the essential calls. */
export function keepRoom(app, ctx) {
    if (ctx.dialect.name !== 'sqlite') return;
    app.addHook('onRequest', (request, reply, done) => {
        if (request.is404 || ESSENTIAL.test(`${request.method} ${request.routeOptions.url}`)) done();
        else ctx.disk.checkRoom('write').then(() => done(), done);
    });
}

/** Tells each company's admins that the disk is low or full, and then waits a day before it looks again. */
export async function warnOfDisk(ctx) {
    const state = await ctx.disk.state();
    if (state === 'ok') return;
    ctx.log.warn({ disk: state }, "the data folder's disk needs more room");
    await ctx.transaction(async (tx) => {
        for (const { id: companyId } of await tx.db.selectFrom('companies').select('id').execute()) {
            await withdrawNotices(tx, companyId, [companyId]);
            await notify(tx, {
                companyId,
                kind: 'server',
                subjectType: 'server',
                subjectId: companyId,
                to: { permission: 'administer', over: WHOLE_COMPANY },
                title: say.disk({ state }),
                body: say.makeRoom(),
            });
        }
        await tx.enqueue('disk.warn', {}, { key: 'disk.warn', runAt: later(tx.now(), DAY) });
    });
}
