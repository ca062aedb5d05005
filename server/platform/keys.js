import { createHmac, createSecretKey, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';

export const randomToken = () => randomBytes(32).toString('base64url');

export const digest = (text) => hash('sha256', text, 'base64url');

/** Compares secrets in constant time. */
export const sameSecret = (given, expected) =>
    timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));

/** The installation's signing key: made on first start, and shared by all processes on the database. */
export async function loadKeys({ transaction }) {
    const secret = await transaction(async (db) => {
        await db
            .insertInto('secrets')
            .values({ name: 'signing', value: randomToken() })
            .onConflict((clash) => clash.doNothing())
            .execute();
        return db
            .selectFrom('secrets')
            .select('value')
            .where('name', '=', 'signing')
            .executeTakeFirstOrThrow();
    });
    const key = createSecretKey(secret.value, 'utf8');
    /** A signature made for one purpose is worthless for another. */
    const sign = (purpose, text) =>
        createHmac('sha256', key).update(`${purpose}\n${text}`).digest('base64url');
    const remembered = new LRUCache({ max: 20_000, memoMethod: (claim) => sign(...claim.split('\n')) });
    return {
        sign,
        /** `sign`, for one line of text that comes again and again. */
        signOften: (purpose, text) => remembered.memo(`${purpose}\n${text}`),
        /** A token that carries `value` (which has no dot) until `expiresMs`. */
        seal(purpose, value, expiresMs) {
            const claim = `${value}.${expiresMs}`;
            return `${claim}.${sign(purpose, claim)}`;
        },
        /** `{ value, expiresMs }` of a token that `seal` made for this purpose, or null. */
        unseal(purpose, token) {
            const [value, expiresMs, signature = '', ...rest] = token.split('.');
            const isOurs = rest.length === 0 && sameSecret(signature, sign(purpose, `${value}.${expiresMs}`));
            return isOurs ? { value, expiresMs: Number(expiresMs) } : null;
        },
    };
}
