import { AppState } from 'react-native';

/** The catalogues that a phone has before it knows a server. Each is read when it is first needed. */
export const BUNDLED = {
    es: () => import('../../../locales/es.json'),
    pt: () => import('../../../locales/pt.json'),
    fr: () => import('../../../locales/fr.json'),
    de: () => import('../../../locales/de.json'),
    pl: () => import('../../../locales/pl.json'),
    ar: () => import('../../../locales/ar.json'),
};

/** The device's languages, the preferred one first. */
export const deviceLanguages = () => [new Intl.DateTimeFormat().resolvedOptions().locale];

/** A phone's settings are changed while the app is away. */
export function watchDeviceLanguages(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
}
