import { BackHandler } from 'react-native';

/** Calls `onBack` in place of what the system's Back would do. Returns a way to stop. */
export function holdBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
}
