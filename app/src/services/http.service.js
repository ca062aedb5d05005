import axios from 'axios';
import { t } from '../i18n';
import { saveRefreshToken, tokenHeaders } from '../platform/credentials';
import { storage } from '../platform/storage';

const client = axios.create({ timeout: 20_000, headers: tokenHeaders });

// A request belongs to the sign-in under which it was made, and is never sent under another.
let current = null;

/** What every failed call throws. `status` is 0 when the server was not reached. */
export const failure = (status, message, code) => Object.assign(new Error(message), { status, code });

export const unreachable = () =>
    failure(0, t('Cannot reach the server. Check your connection.'), 'unreachable');

const signedOut = () => failure(401, t('Sign in to continue.'), 'signed_out');

/** Whether the same call may work later. */
export const isPassing = ({ status }) => status === 0 || status === 408 || status === 429 || status >= 500;

// Only our server's replies have a code; a proxy's or a captive portal's say nothing about the account.
const failureOf = ({ response }) =>
    response?.data?.code
        ? failure(response.status, response.data.message, response.data.code)
        : unreachable();

export const setServer = (address) => (client.defaults.baseURL = address);

export const setLanguage = (code) => (client.defaults.headers.common['Accept-Language'] = code);

export const serverAddress = () => client.defaults.baseURL;

/**
 * Makes later calls as `{ accountId, accessToken, refreshToken, onEnded(error) }`, or as no one.
 * `accountId` is null for a kiosk.
 */
export const setSignIn = (signIn) => (current = signIn);

async function renewTokens(signIn) {
    const { employee, accessToken, refreshToken } = await callForTokens('/auth/refresh', {
        refreshToken: signIn.refreshToken,
    });
    // Another tab may have signed in as someone else, and tabs share the cookie.
    if (signIn !== current || (employee?.id ?? null) !== signIn.accountId) throw signedOut();
    // The token before stays good until this one is used, so it is saved first.
    await saveRefreshToken(refreshToken);
    Object.assign(signIn, { accessToken, refreshToken });
}

function endIfRefused(signIn, error) {
    if (signIn === current && (error.status === 401 || error.code === 'deactivated')) signIn.onEnded(error);
    throw error;
}

/** The access token, renewed if there is none or it is the one just `refused`. One renewal runs at a time. */
export async function accessToken(refused, signIn = current) {
    if (!signIn || signIn !== current) throw signedOut();
    if (!signIn.accessToken || signIn.accessToken === refused) {
        signIn.renewal ??= renewTokens(signIn)
            .catch((error) => endIfRefused(signIn, error))
            .finally(() => (signIn.renewal = null));
        await signIn.renewal;
    }
    return signIn.accessToken;
}

client.interceptors.response.use(undefined, async (raw) => {
    const error = axios.isCancel(raw) ? failure(499, t('Cancelled.'), 'cancelled') : failureOf(raw);
    const { signIn, isRetry, headers } = raw.config ?? {};
    if (!signIn) throw error;
    // Even a fresh token can expire on the way, in an app that is suspended. Only a refused renewal ends a sign-in.
    if (error.status === 401 && isRetry) throw error;
    if (error.status !== 401) return endIfRefused(signIn(), error);
    headers.Authorization = `Bearer ${await accessToken(headers.Authorization.slice('Bearer '.length), signIn())}`;
    return client.request({ ...raw.config, isRetry: true });
});

async function callAs(signIn, options) {
    const headers = { Authorization: `Bearer ${await accessToken(undefined, signIn)}` };
    // A function, because axios copies the objects in its options.
    const { data } = await client.request({ ...options, headers, signIn: () => signIn });
    if (signIn !== current) throw signedOut();
    return data;
}

/** Calls the API as the person signed in, and resolves to the reply's body. Takes axios's options. */
export const call = (options) => callAs(current, options);

/** A `call` for work of several steps. It fails once the present sign-in has ended, or if that is another account's. */
export const callerNow = (accountId = current?.accountId) =>
    callAs.bind(null, current?.accountId === accountId ? current : null);

export const readPublic = async (url) => (await client.get(url)).data;

export const callPublic = async (url, data, options) => (await client.post(url, data, options)).data;

/** Signs in or renews. The device names itself, so that strangers' wrong passwords do not lock it out. */
export async function callForTokens(url, data) {
    const key = `device:${serverAddress()}`;
    const deviceId = await storage.read(key).catch(() => null);
    const reply = await callPublic(url, { ...data, deviceId });
    if (reply.deviceId && !deviceId) await storage.write(key, reply.deviceId).catch(() => {});
    return reply;
}

/** Whether an HR Hub answers at an address. */
export const isHubAt = (address) =>
    client.get('/health', { baseURL: address, timeout: 8000 }).then(
        ({ data }) => data.product === 'hr-hub',
        () => false,
    );
