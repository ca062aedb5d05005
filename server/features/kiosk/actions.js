import { lookUp } from '../../../rules/wording.js';
import { limitFailures } from '../../platform/attempts.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { forbidden } from '../../platform/errors.js';
import { hashPassword, isPassword } from '../accounts/index.js';
import { audit } from '../../core/audit/index.js';
import { endSessions, startSession } from '../../core/sessions/index.js';
import { kioskById } from './queries.js';
import { say } from './wording.js';

const PIN_TRIES = 5;

/** Swaps the admin's sign-in on this device for a kiosk's. Returns the kiosk with its tokens. */
export async function pairKiosk(ctx, viewer, { id, label, pin }) {
    const pinHash = await hashPassword(pin);
    return ctx.transaction(async (tx) => {
        const { companyId } = viewer;
        const owner = { companyId, active: true };
        const kioskId = await createOnce(tx, { table: 'kiosks', id, owner }, async (newId) => {
            const kiosk = {
                ...owner,
                id: newId,
                seq: await tx.nextSeq(),
                label,
                pinHash,
                pairedAt: tx.now(),
            };
            await tx.db.insertInto('kiosks').values(kiosk).execute();
            const summary = say.paired({ label: lookUp('kiosk', newId) });
            await audit(tx, viewer, { action: 'kiosk.paired', subjectId: newId, summary });
        });
        await endSessions(tx, (eb) => eb.or({ id: viewer.sessionId, kioskId }));
        return {
            kiosk: await kioskById(tx, viewer, kioskId),
            tokens: await startSession(tx, { companyId, kioskId }),
        };
    });
}

const unpair = (ctx, actor, { id }, phrase) =>
    ctx.transaction(async (tx) => {
        await tx.db.updateTable('kiosks').set({ active: false }).where('id', '=', id).execute();
        await endSessions(tx, (eb) => eb('kioskId', '=', id));
        const summary = phrase({ label: lookUp('kiosk', id) });
        await audit(tx, actor, { action: 'kiosk.unpaired', subjectId: id, summary });
    });

export async function revokeKiosk(ctx, viewer, id) {
    const kiosk = await kioskById(ctx, viewer, id);
    if (kiosk.active) await unpair(ctx, viewer, kiosk, say.revoked);
}

export async function exitKiosk(ctx, viewer, { pin }) {
    const kiosk = await kioskById(ctx, viewer, viewer.id);
    const check = () => isPassword(kiosk.pinHash, pin);
    if (!(await limitFailures(ctx, { [`pin ${kiosk.id}`]: PIN_TRIES }, check))) {
        throw forbidden(say.wrongPin(), 'wrong_pin');
    }
    await unpair(ctx, viewer, kiosk, say.left);
}
