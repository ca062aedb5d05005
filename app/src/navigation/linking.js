import { getStateFromPath } from '@react-navigation/native';
import { routeTable } from './routeTable';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const isForGuests = ({ routes }) =>
    routeTable.some(({ name, access }) => name === routes.at(-1).name && access === 'guest');

/** Puts beneath a screen the tab whose path starts its own, for Back and the side rail. */
function overItsTab(state) {
    const [home, screen] = state?.routes ?? [];
    const [area] = routeTable.find(({ name }) => name === screen?.name)?.path.split('/') ?? [];
    const owner = routeTable.find(({ tab, path }) => tab && path === area);
    return owner
        ? { ...state, routes: [{ ...home, state: { routes: [{ name: owner.name }] } }, screen] }
        : state;
}

/** An invite may be someone else's, so it neither opens nor is dropped unseen on a device that is signed in. */
const askingAboutInvite = (state) =>
    state && {
        ...state,
        routes: state.routes.map((route) =>
            route.name === 'Invite' ? { name: 'AlreadySignedIn', params: route.params } : route,
        ),
    };

let wanted;

/** Where the last link that was opened while signed out leads, once. */
export function takeWantedState() {
    const state = wanted;
    wanted = undefined;
    return state;
}

/** Addresses for browsers and `hrhub://` links. A screen opened by its address has the tabs beneath it. */
export const linkingFor = (status) => ({
    enabled: status !== 'kiosk',
    prefixes: ['hrhub://'],
    getStateFromPath(path, config) {
        const state = overItsTab(getStateFromPath(path, config));
        if (status === 'guest' && state && !isForGuests(state)) wanted = state;
        return status === 'member' ? askingAboutInvite(state) : state;
    },
    config: {
        path: 'app',
        initialRouteName: 'Home',
        screens: {
            Home: { screens: pathsOf(routeTable.filter(({ tab }) => tab)) },
            ...pathsOf(routeTable.filter(({ tab }) => !tab)),
        },
    },
});
