// A phone has the whole app in its bundle, so there is nothing to keep or to fetch again.
export const keepAppOffline = async () => {};

export const reloadScreens = () => {};
