import Toast from 'react-native-toast-message';

export const toastSuccess = (message) =>
    Toast.show({ type: 'success', text1: message, visibilityTime: 3000 });

export const toastError = ({ message }) =>
    Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });

/** Waits for an action, or a mutation's result, and shows its failure or `success`. Resolves to whether it worked. */
export async function report(action, success) {
    try {
        await (action.unwrap?.() ?? action);
    } catch (error) {
        toastError(error);
        return false;
    }
    if (success) toastSuccess(success);
    return true;
}
