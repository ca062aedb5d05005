import { ENGLISH_CATALOGUE } from '../../../rules/translator';
import { BUNDLED } from '../platform/deviceLanguage';
import { storage } from '../platform/storage';
import { call, readPublic, serverAddress } from './http.service';

/** The copy of a public reply that the device keeps, and the server's, which replaces it. Either may be null. */
function copiesOf(url) {
    if (!serverAddress()) return { kept: null, fresh: null };
    const key = `languages:${serverAddress()}${url}`;
    const keep = (reply) =>
        storage
            .write(key, reply)
            .catch(() => {})
            .then(() => reply);
    return { kept: storage.read(key).catch(() => null), fresh: readPublic(url).then(keep, () => null) };
}

async function bundled(code) {
    if (code === 'en') return ENGLISH_CATALOGUE;
    return BUNDLED[code] && { ...(await BUNDLED[code]()).default, code, server: {} };
}

/** Calls `take` with what the device has, and later with what the server says. Resolves after the first call. */
async function keptThenFresh({ kept, fresh }, take) {
    const first = (await kept) ?? (await fresh);
    await take(first);
    Promise.resolve(fresh).then(
        (reply) => reply && JSON.stringify(reply) !== JSON.stringify(first) && take(reply),
    );
}

/** Gives `take` the `{ items, companyLanguage }` of the server, or with no server those of the app itself. */
export const readLanguages = (take) =>
    keptThenFresh(copiesOf('/languages'), async (reply) => {
        if (reply) return take(reply);
        const catalogues = await Promise.all(['en', ...Object.keys(BUNDLED)].map(bundled));
        return take({ items: catalogues.map(({ code, name }) => ({ code, name })), companyLanguage: 'en' });
    });

/** Gives `take` a language's catalogue, if it can be had. A phone and its server may differ in age, so theirs are joined. */
export async function readCatalogue(code, take) {
    const own = await bundled(code);
    const { kept, fresh } = copiesOf(`/languages/${code}`);
    const joined = (reply) => ({ ...own, ...reply, app: { ...own?.app, ...reply.app } });
    await keptThenFresh({ kept: (await kept) ?? own, fresh }, (reply) => reply && take(joined(reply)));
}

export const saveLanguage = (language) => call({ method: 'PUT', url: '/me/language', data: { language } });
