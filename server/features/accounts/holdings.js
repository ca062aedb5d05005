import { phrases } from '../../../rules/wording.js';
import { updatePerson } from '../../core/people/index.js';

const say = phrases('accountErasure', { devices: 'Signed-in devices' });

export const holdings = {
    signIn: {
        title: say.devices,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('sessions')
                .select((eb) => [
                    eb.fn.coalesce('system', eb.val('?')).as('text'),
                    'browser',
                    'ended',
                    'expiresAt',
                ])
                .where('employeeId', '=', id),
        async erase(tx, { person: { id } }) {
            await tx.db.deleteFrom('secondFactors').where('employeeId', '=', id).execute();
            await updatePerson(tx, id, { secondFactorAt: null, secondFactorResetAt: null });
        },
    },
};
