import { forgetRefreshToken, loadRefreshToken, saveRefreshToken } from '../platform/credentials';
import { fixedServer } from '../platform/host';
import { storage } from '../platform/storage';
import { api } from '../services/endpoints';
import { callPublic, currentRefreshToken, isHubAt, setServer, setSignIn } from '../services/http.service';
import { forgetKeptQueries, restoreKeptQueries, stopKeeping } from './keptQueries';
import { forgetOutbox, restoreOutbox } from './outbox';
import { accountIdOf, serverChosen, sessionBegan, sessionEnded } from './sessionSlice';

const SERVER_KEY = 'server';
const SIGN_IN_KEY = 'signIn';

const adoptServer = (address) => (dispatch) => {
    setServer(address);
    dispatch(serverChosen(address));
};

/** Drops the sign-in and what the device holds of it. Unsent writes can stay for the same person's return. */
const leave =
    ({ notice, keepOutbox = false } = {}) =>
    async (dispatch, getState) => {
        const accountId = accountIdOf(getState());
        setSignIn(null);
        stopKeeping();
        dispatch(sessionEnded(notice));
        dispatch(api.util.resetApiState());
        await Promise.all([
            storage.remove(SIGN_IN_KEY),
            forgetRefreshToken(),
            forgetKeptQueries(),
            !keepOutbox && forgetOutbox(accountId),
        ]);
    };

const begin =
    ({ employee = null, accessToken, refreshToken }) =>
    async (dispatch) => {
        const onEnded = ({ code, message }) =>
            dispatch(
                leave(
                    code === 'deactivated'
                        ? { notice: message }
                        : { notice: 'You were signed out. Sign in again.', keepOutbox: true },
                ),
            );
        setSignIn({ accountId: employee?.id ?? null, accessToken, refreshToken, onEnded });
        if (employee)
            await Promise.all([
                dispatch(restoreKeptQueries(employee.id)),
                dispatch(restoreOutbox(employee.id)),
            ]);
        dispatch(sessionBegan(employee));
    };

/** Picks up where the app left off, without the network. */
export const restoreSession = () => async (dispatch) => {
    const [server, signIn] = await Promise.all([
        fixedServer ?? storage.read(SERVER_KEY),
        storage.read(SIGN_IN_KEY),
    ]);
    dispatch(adoptServer(server));
    // iOS keeps keychain items after an uninstall, so a token counts only beside the record of its sign-in.
    if (!signIn) return dispatch(leave());
    return loadRefreshToken().then(
        (refreshToken) => dispatch(begin({ ...signIn, refreshToken })),
        () =>
            dispatch(sessionEnded('Your saved sign-in could not be read. Reopen the app, or sign in again.')),
    );
};

export const rememberEmployee = (employee) => storage.write(SIGN_IN_KEY, { employee });

/** Takes on the tokens of a reply, in place of any sign-in before. With no `employee` they are a kiosk's. */
export const adoptTokens = (reply) => async (dispatch, getState) => {
    if (getState().session.status === 'member') await dispatch(leave());
    await saveRefreshToken(reply.refreshToken);
    await rememberEmployee(reply.employee ?? null);
    await dispatch(begin(reply));
};

/** Signs in through `/auth/login`, `/auth/redeem` or `/auth/setup`. */
export const enterThrough = (url, body) => async (dispatch) =>
    dispatch(adoptTokens(await callPublic(url, body)));

export const signOut = () => async (dispatch) => {
    const refreshToken = currentRefreshToken();
    // With no connection the device still forgets the sign-in.
    await Promise.all([dispatch(leave()), callPublic('/auth/logout', { refreshToken }).catch(() => {})]);
};

export const chooseServer = (address) => async (dispatch) => {
    if (!(await isHubAt(address)))
        throw new Error(`No HR Hub answers at ${address}. Check the address and your connection.`);
    await storage.write(SERVER_KEY, address);
    dispatch(adoptServer(address));
};
