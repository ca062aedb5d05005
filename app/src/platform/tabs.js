// A phone runs one copy of the app, which has no one to tell.
export { inTurn } from './turns';

export const tellOtherTabs = () => {};

export const watchOtherTabs = () => () => {};
