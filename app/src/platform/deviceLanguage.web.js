// A browser fetches only its reader's catalogue.
export const BUNDLED = {};

export const deviceLanguages = () => navigator.languages;

export function watchDeviceLanguages(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
}
