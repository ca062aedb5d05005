import { useRoute } from '@react-navigation/native';
import { BATCH_KINDS } from '../../config/batchKinds';

/** The kind of batch that the present screen is for. */
export function useBatchKind() {
    const { name } = useRoute();
    return Object.values(BATCH_KINDS).find(({ screens }) => Object.values(screens).includes(name));
}
