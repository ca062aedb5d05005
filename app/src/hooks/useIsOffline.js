import { useSelector } from 'react-redux';
import { isOffline } from '../store/connectionSlice';

/** Whether the device has no network, or the server does not answer. */
export const useIsOffline = () => useSelector(isOffline);
