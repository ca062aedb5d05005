import { routeTable } from './routeTable';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Addresses for browsers and `hrhub://` links. A screen opened by its address has the tabs beneath it. */
export const linkingFor = (status) => ({
    enabled: status !== 'kiosk',
    prefixes: ['hrhub://'],
    config: {
        path: 'app',
        initialRouteName: 'Home',
        screens: {
            Home: { screens: pathsOf(routeTable.filter(({ tab }) => tab)) },
            ...pathsOf(routeTable.filter(({ tab }) => !tab)),
        },
    },
});
