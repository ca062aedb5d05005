/** A hidden tab keeps running, and keeps its socket so that it can notify. */
export const watchForeground = () => () => {};
