import { Platform } from 'react-native';

/** The modal's prop that is called once it has gone. iOS is still dismissing it at `onModalHide`, and shows no picker then. */
export const ON_MODAL_GONE = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
