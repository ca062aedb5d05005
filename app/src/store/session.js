import { t } from '../i18n';
import { loadRefreshToken, saveRefreshToken } from '../platform/credentials';
import { forgetFetched } from '../platform/downloads';
import { fixedServer } from '../platform/host';
import { forgetHandedOut } from '../platform/saveAndShare';
import { storage } from '../platform/storage';
import { tellOtherTabs } from '../platform/tabs';
import { api } from '../services/endpoints';
import { callForTokens, isHubAt, serverAddress, setServer, setSignIn } from '../services/http.service';
import { forgetKeptQueries, restoreKeptQueries, stopKeeping } from './keptQueries';
import { forgetOutbox, restoreOutbox } from './outbox';
import { dropStrayToken, inPlaceOfOwed, oweSignOut, settleSignOut } from './owedSignOut';
import { accountIdOf, serverChosen, sessionBegan, sessionEnded } from './sessionSlice';

const SERVER_KEY = 'server';
const SIGN_IN_KEY = 'signIn';

const adoptServer = (address) => (dispatch) => {
    setServer(address);
    dispatch(serverChosen(address));
};

const forgetLooseCopies = () => Promise.allSettled([forgetFetched(), forgetHandedOut()]);

/** Drops the sign-in from memory alone. */
const suspend = (notice) => (dispatch) => {
    setSignIn(null);
    stopKeeping();
    dispatch(sessionEnded(notice));
    dispatch(api.util.resetApiState());
};

/** Drops the sign-in and what the device holds of it. Unsent writes can stay for the same person's return. */
const leave =
    ({ notice, keepOutbox = false } = {}) =>
    async (dispatch, getState) => {
        const accountId = accountIdOf(getState());
        dispatch(suspend(notice));
        // One part that cannot be erased must not save the others.
        await Promise.allSettled([
            storage.remove(SIGN_IN_KEY),
            dropStrayToken(),
            forgetKeptQueries(),
            forgetLooseCopies(),
            accountId && !keepOutbox && forgetOutbox(accountId),
        ]);
    };

const onRefused =
    (accountId, { code, message }) =>
    async (dispatch) => {
        const saved = await storage.read(SIGN_IN_KEY).catch(() => null);
        // What is stored may by now be the sign-in of another tab.
        if (saved && (saved.employee?.id ?? null) !== accountId) return dispatch(followOtherTab());
        return dispatch(
            leave(
                code === 'deactivated'
                    ? { notice: message }
                    : { notice: t('You were signed out. Sign in again.'), keepOutbox: true },
            ),
        );
    };

const begin =
    ({ employee = null, accessToken, refreshToken }) =>
    async (dispatch) => {
        const accountId = employee?.id ?? null;
        function onEnded(error) {
            setSignIn(null);
            dispatch(onRefused(accountId, error));
        }
        setSignIn({ accountId, accessToken, refreshToken, onEnded });
        // Saved data that cannot be read is no reason to keep someone out.
        if (employee)
            await Promise.allSettled([
                dispatch(restoreKeptQueries(accountId)),
                dispatch(restoreOutbox(accountId)),
            ]);
        dispatch(sessionBegan(employee));
    };

const resume = (signIn) => async (dispatch) =>
    dispatch(begin({ ...signIn, refreshToken: await loadRefreshToken() }));

/** Picks up where the app left off, without the network. */
export const restoreSession = () => async (dispatch) => {
    if (fixedServer) dispatch(adoptServer(fixedServer));
    try {
        if (!fixedServer) dispatch(adoptServer(await storage.read(SERVER_KEY)));
        const [signIn] = await Promise.all([storage.read(SIGN_IN_KEY), forgetLooseCopies()]);
        // iOS keeps keychain items after an uninstall, so a token counts only beside the record of its sign-in.
        await dispatch(signIn ? resume(signIn) : leave());
    } catch {
        dispatch(sessionEnded(t('Your saved sign-in could not be read. Reopen the app, or sign in again.')));
    }
};

/** Takes on the sign-in, or the lack of one, that another tab has stored. */
export const followOtherTab = () => async (dispatch) => {
    dispatch(suspend());
    const signIn = await storage.read(SIGN_IN_KEY);
    if (signIn) await dispatch(resume(signIn));
};

const companyKey = () => `company:${serverAddress()}`;

/** It outlasts the sign-in, so that a number is enough on a server with several companies. */
const rememberCompany = ({ id, name }) => storage.write(companyKey(), { id, name }).catch(() => {});

export const rememberedCompany = () => storage.read(companyKey()).catch(() => null);

export const rememberEmployee = (employee) => storage.write(SIGN_IN_KEY, { employee });

/** Takes on the tokens of a reply, in place of any sign-in before. With no `employee` they are a kiosk's. */
export const adoptTokens = (reply) => async (dispatch, getState) => {
    if (getState().session.status === 'member') await dispatch(leave());
    // Nothing of anyone stays on a kiosk, and nothing readable passes from one person to the next.
    await (reply.employee ? forgetKeptQueries() : forgetOutbox());
    await saveRefreshToken(reply.refreshToken);
    await rememberEmployee(reply.employee ?? null);
    if (reply.employee) await rememberCompany(reply.employee.company);
    await dispatch(begin(reply));
    tellOtherTabs('session');
};

/** Signs in through `/auth/login`, `/auth/redeem` or `/auth/setup`. */
export const enterThrough = (url, body) => async (dispatch) =>
    dispatch(adoptTokens(await inPlaceOfOwed(() => callForTokens(url, body))));

/** The device forgets the sign-in at once, and the server is told now or at the next connection. */
export const signOut = () => async (dispatch, getState) => {
    // A full disk must not keep someone signed in.
    await oweSignOut(getState().session.server).catch(() => {});
    await dispatch(leave());
    tellOtherTabs('session');
    await settleSignOut();
};

export const chooseServer = (address) => async (dispatch) => {
    if (!(await isHubAt(address)))
        throw new Error(
            t('No HR Hub answers at {address}. Check the address and your connection.', { address }),
        );
    await storage.write(SERVER_KEY, address);
    dispatch(adoptServer(address));
};
