import { createHmac, hash, randomBytes } from 'node:crypto';

const CODE_BYTES = 8;

/**
 * Backups of 0.1.0 hold the signing key, so it is replaced. Refresh tokens do not depend on it. Each invite gets
 * the nonce from which the new key gives the code that the old one gave.
 */
export async function up({ db }) {
    const old = await db
        .selectFrom('secrets')
        .select('value')
        .where('name', '=', 'signing')
        .executeTakeFirst();
    if (!old) return;
    const key = randomBytes(32).toString('base64url');
    await db.updateTable('secrets').set({ value: key }).where('name', '=', 'signing').execute();

    for (const invite of await db.selectFrom('invites').select(['employeeId', 'nonce']).execute()) {
        const code = hash('sha512-256', `${old.value}invite\n${invite.nonce}`, 'buffer').subarray(
            0,
            CODE_BYTES,
        );
        const salt = randomBytes(24);
        const pad = createHmac('sha256', key)
            .update(`invite\n${salt.toString('hex')}`)
            .digest();
        const nonce = Buffer.concat([code.map((byte, at) => byte ^ pad[at]), salt]).toString('base64url');
        await db.updateTable('invites').set({ nonce }).where('employeeId', '=', invite.employeeId).execute();
    }
}
