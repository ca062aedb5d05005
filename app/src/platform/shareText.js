import { Share } from 'react-native';

/** Offers a message to other apps. Null where the device cannot. */
export const shareText = (message) => Share.share({ message });
