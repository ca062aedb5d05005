import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/themed';

/** Pull to refresh. It spins only for a pull, not for a refetch in the background. */
export function useRefreshControl(refetch) {
    const { tones } = useTheme();
    const [isPulled, setPulled] = useState(false);
    async function onRefresh() {
        setPulled(true);
        await refetch();
        setPulled(false);
    }
    const { ink } = tones.primary;
    return (
        refetch && (
            <RefreshControl refreshing={isPulled} onRefresh={onRefresh} tintColor={ink} colors={[ink]} />
        )
    );
}
