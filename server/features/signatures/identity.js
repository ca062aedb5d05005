import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DAY, later } from '../../../rules/days.js';
import { digest } from '../../platform/keys.js';
import { SetupError } from '../../platform/settings.js';

/* An identity is what seals: `{ key, certificates }` as PEM, the key's own certificate first. */

const WORKER = new URL('./certificate.worker.js', import.meta.url);
const VALID_MS = 40 * 365 * DAY;
const CERTIFICATES = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

const supplied = new WeakMap();

function readIdentity(path) {
    const text = readFileSync(path, 'utf8');
    const key = createPrivateKey(text);
    if (!['rsa', 'ec'].includes(key.asymmetricKeyType)) throw new Error('its key is neither RSA nor EC');
    const all = (text.match(CERTIFICATES) ?? []).map((pem) => new X509Certificate(pem));
    const own = all.find((certificate) => certificate.checkPrivateKey(key));
    if (!own) throw new Error('no certificate in it belongs to its key');
    return {
        key: key.export({ type: 'pkcs8', format: 'pem' }),
        certificates: [...new Set([own, ...all])].map(String),
        endsMs: Date.parse(own.validTo),
    };
}

/** Reads the operator's identity as the server starts, so that a wrong file shows then and not to someone who signs. */
export function loadSuppliedIdentity({ settings }) {
    if (!settings.sealFile) return;
    try {
        supplied.set(settings, readIdentity(settings.sealFile));
    } catch ({ message }) {
        throw new SetupError(
            `HR_HUB_SEAL_FILE: Expected a PEM file with an unencrypted private key and its certificate (${message}).`,
        );
    }
}

/** It is kept among the secrets, which no backup holds. A company that is renamed gets a new one. */
async function ownIdentity(ctx, company) {
    const name = `seal ${company.id} ${digest(company.name)}`;
    const read = () =>
        ctx.db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirst();
    if (!(await read())) {
        const terms = { name: company.name, from: later(ctx.now(), -DAY), until: later(ctx.now(), VALID_MS) };
        const value = JSON.stringify(await ctx.workers.run(WORKER, 'selfSigned', terms));
        await ctx.transaction((tx) =>
            tx.db
                .insertInto('secrets')
                .values({ name, value })
                .onConflict((clash) => clash.doNothing())
                .execute(),
        );
    }
    return JSON.parse((await read()).value);
}

/** The operator's identity while it is valid, or else one that the server makes for the company. */
export async function identityOf(ctx, company) {
    const given = supplied.get(ctx.settings);
    if (given?.endsMs > ctx.nowMs()) return given;
    if (given)
        ctx.log.warn('The certificate in HR_HUB_SEAL_FILE has expired, so the server seals with its own.');
    return ownIdentity(ctx, company);
}
