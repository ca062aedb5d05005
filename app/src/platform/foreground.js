import { AppState } from 'react-native';

/** Calls `listener` with whether the app may hold a socket. A phone suspends an app that leaves the screen. */
export function watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
}
