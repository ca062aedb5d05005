import { useIsFocused } from '@react-navigation/native';
import { useChannel } from '../../hooks/useChannel';
import { useReachQuery } from '../../services/reach.service';

const POLL_MS = 15_000;

/** Query options for a live report. Receipts arrive as events; people joining or moving are found by polling. */
export const useLiveOptions = () => ({
    pollingInterval: useIsFocused() ? POLL_MS : 0,
    refetchOnMountOrArgChange: true,
});

export function useLiveReach({ subjectType, id }) {
    useChannel('reach');
    return useReachQuery({ subjectType, id }, useLiveOptions());
}
