import { lazy } from 'react';
import { useSpoken } from '../i18n';
import { standingOf } from '../store/sessionSlice';

const isAdmitted = (session, access) =>
    [access]
        .flat()
        .some((name) => name === standingOf(session) || session.employee?.permissions?.includes(name));

/** A screen is loaded when it is first shown, and drawn again in a new language with all that was typed. */
function screenOf(load) {
    const Loaded = lazy(load);
    return function Screen(props) {
        useSpoken();
        return <Loaded {...props} />;
    };
}

/** Every screen of the app, as the files in routes/ declare them. */
export const routeTable = [];

/**
 * Declares screens, by name. Each is `{ path, load, access?, tab?, menu?, subject? }`:
 * - `path` is its address below /app/, and `load` imports it.
 * - `access` is `member` (the default), `guest`, `kiosk`, `leaver`, `enrolling` or a permission, or a list of these.
 * - `tab: { order, title, icon, subjects? }` makes it a tab, whose badge counts notices about those subjects.
 * - `menu: { group, order, title, hint, icon, figure? }` lists it in the HR Console, or with the group `account` in Profile.
 * - A `title` or `hint` is a function that returns the text.
 * - `subject` is the type of thing that it shows, given `{ id }`; notices about such a thing open it.
 */
export function defineScreens(screens) {
    for (const [name, { access = 'member', ...screen }] of Object.entries(screens)) {
        routeTable.push({ name, access, component: screenOf(screen.load), ...screen });
    }
}

export const screensFor = (session) => routeTable.filter(({ access }) => isAdmitted(session, access));

export const tabsFor = (session) =>
    screensFor(session)
        .filter(({ tab }) => tab)
        .sort((one, other) => one.tab.order - other.tab.order);
