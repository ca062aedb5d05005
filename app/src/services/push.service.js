import { AppState } from 'react-native';
import { routeTable } from '../navigation/routeTable';
import { navigationRef, openSubject } from '../navigation/subjects';
import { watchNotificationTaps } from '../platform/notifications';
import { accountIdOf, isMember } from '../store/sessionSlice';
import { mirrorInbox, raise, registerDevice } from './deviceNotices';
import { inboxApi, isAbout, mayHaveUnread, newestPageOf } from './inbox.service';
import { PushGateway } from './pushGateway';

const MIRROR_DELAY_MS = 500;

// The inbox and its badges work whatever the device makes of notifications.
const attempt = (work) => work.catch(() => {});

/** The id of the post, document or other subject that is in front of the person. */
function openSubjectId() {
    const route =
        navigationRef.isReady() && AppState.currentState !== 'background' && navigationRef.getCurrentRoute();
    return route && routeTable.some(({ name, subject }) => subject && name === route.name)
        ? route.params?.id
        : undefined;
}

/** Marks a subject's notices read whenever it is open, however it was reached. */
function readWhenOpened({ dispatch, getState }) {
    function readOpen() {
        const id = openSubjectId();
        if (!id || !isMember(getState().session) || !mayHaveUnread(getState(), id)) return;
        dispatch(inboxApi.endpoints.markRead.initiate({ subjectIds: [id] }, { track: false }));
    }
    const appState = AppState.addEventListener('change', readOpen);
    return [
        () => appState?.remove(),
        navigationRef.addListener('ready', readOpen),
        navigationRef.addListener('state', readOpen),
        PushGateway.onMessage((notice) =>
            isAbout(notice, openSubjectId()) ? readOpen() : attempt(raise(notice)),
        ),
    ];
}

/** Opens a tapped notification's subject. A tap that starts the app waits for its screens. */
function openWhenTapped({ getState }) {
    let tapped = null;
    function openTapped() {
        if (!tapped || !navigationRef.isReady()) return;
        const subject = tapped;
        tapped = null;
        if (accountIdOf(getState())) openSubject(subject);
    }
    return [
        navigationRef.addListener('ready', openTapped),
        watchNotificationTaps((subject) => {
            tapped = subject;
            openTapped();
        }),
    ];
}

/** Registers the device once a sign-in is online, and keeps its notifications in step with the inbox. */
function followAccount({ getState, subscribe }) {
    let registeredId;
    let page;
    let timer;
    const stop = subscribe(() => {
        const state = getState();
        const accountId = isMember(state.session) && accountIdOf(state);
        if (accountId !== registeredId && (!accountId || state.connection.isLive)) {
            registeredId = accountId;
            if (accountId) attempt(registerDevice());
        }
        if (page === newestPageOf(state)) return;
        page = newestPageOf(state);
        clearTimeout(timer);
        timer = setTimeout(() => attempt(mirrorInbox(page)), MIRROR_DELAY_MS);
    });
    return [stop, () => clearTimeout(timer)];
}

/** Joins notices to the device and to what is on screen. Returns a way to stop. */
export function startPush(store) {
    const stops = [readWhenOpened, openWhenTapped, followAccount].flatMap((start) => start(store));
    return () => stops.forEach((stop) => stop());
}
