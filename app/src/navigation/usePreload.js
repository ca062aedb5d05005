import { useEffect } from 'react';
import { keepAppOffline } from '../platform/appShell';
import { screensFor, tabsFor } from './routeTable';

const PRELOAD_AFTER_MS = 1500;

/**
 * Fetches the other screens, so that they open at once and offline. It waits for the first tab, and leaves
 * the rest of the app until someone has signed in, so that nothing competes with a first visit.
 */
export function usePreload({ status, employee }) {
    const rights = employee?.permissions?.join(' ');
    const limitedAs = employee?.limitedAs;
    useEffect(() => {
        const session = { status, employee: { limitedAs, permissions: rights?.split(' ') } };
        let isCurrent = true;
        let timer;
        async function preload() {
            await Promise.all(screensFor(session).map(({ load }) => load()));
            if (status === 'member' || status === 'kiosk') await keepAppOffline();
        }
        // What fails to load now is loaded when it is opened.
        const ignore = () => {};
        Promise.resolve(tabsFor(session)[0]?.load()).then(() => {
            if (isCurrent) timer = setTimeout(() => preload().catch(ignore), PRELOAD_AFTER_MS);
        }, ignore);
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [status, limitedAs, rights]);
}
