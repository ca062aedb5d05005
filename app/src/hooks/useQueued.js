import { useSelector } from 'react-redux';
import { queuedOfKind } from '../store/outboxSlice';

/** The unsent writes of one kind, oldest first. */
export const useQueued = (kind) => useSelector((state) => queuedOfKind(state, kind));
