/** A phone has the whole app in its bundle, so there is nothing to keep. */
export const keepAppOffline = async () => {};
