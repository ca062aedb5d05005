// A phone has the whole app in its bundle, so there is nothing to keep or to fetch again.
export const keepAppOffline = async () => {};

export const reloadScreens = () => {};

/** A phone cannot ask before the app is closed. */
export const askBeforeClosing = () => () => {};
