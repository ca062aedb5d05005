/** Has a service worker keep the app's own files. Browsers allow one only over https or on localhost. */
export const keepAppOffline = async () => navigator.serviceWorker?.register('/app/service-worker.js');

/** A page remembers that a screen failed to load, until it is reloaded. */
export const reloadScreens = () => window.location.reload();

/** Has the browser ask before the tab is closed or reloaded, until the returned function is called. */
export function askBeforeClosing() {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
}
