import { hasTabs } from '../store/sessionSlice';
import { sizes } from '../theme/tokens';
import { useIsWide } from './useIsWide';
import { useSession } from './useSession';

/** The room that the side rail takes, or 0 where there is none. Content is centred in the rest. */
export function useRailWidth() {
    const session = useSession();
    return useIsWide() && hasTabs(session) ? sizes.rail : 0;
}
