import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would poll a third party's host to judge the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with whether the device has a network. That is a hint to retry, and says nothing of the server. */
export const watchNetwork = (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
