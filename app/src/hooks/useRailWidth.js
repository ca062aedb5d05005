import { sizes } from '../theme/tokens';
import { useIsWide } from './useIsWide';
import { useSession } from './useSession';

/** The room that the side rail takes, or 0 where there is none. Content is centred in the rest. */
export function useRailWidth() {
    const isMember = useSession().status === 'member';
    return useIsWide() && isMember ? sizes.rail : 0;
}
