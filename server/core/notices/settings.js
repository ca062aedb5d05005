import { NOTICE_KINDS } from '../../../rules/notifications.js';

export async function mutedKindsOf(ctx, viewer) {
    const rows = await ctx.db
        .selectFrom('mutedKinds')
        .select('kind')
        .where('employeeId', '=', viewer.id)
        .execute();
    return rows.map(({ kind }) => kind);
}

/** For each kind of notice, whether it raises a notification on the person's devices. */
export async function readSettings(ctx, viewer) {
    const muted = await mutedKindsOf(ctx, viewer);
    return Object.fromEntries(NOTICE_KINDS.map((kind) => [kind, !muted.includes(kind)]));
}

export const changeSettings = (ctx, viewer, changes) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`mutedKinds:${viewer.id}`);
        for (const [kind, isOn] of Object.entries(changes)) {
            const mute = { employeeId: viewer.id, kind };
            await tx.db
                .deleteFrom('mutedKinds')
                .where((eb) => eb.and(mute))
                .execute();
            if (!isOn) await tx.db.insertInto('mutedKinds').values(mute).execute();
        }
        return readSettings(tx, viewer);
    });
