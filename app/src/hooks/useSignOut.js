import { useDispatch, useSelector } from 'react-redux';
import { counted } from '../../../rules/text';
import { confirm } from '../components/ui/dialogs';
import { unsentCount } from '../store/outbox';
import { signOut } from '../store/session';

/** Returns `(action) => Promise<boolean>`: whether the sign-in may end. It asks first if writes are unsent. */
export function useMayLeave() {
    const unsent = useSelector(unsentCount);
    return async (action) =>
        unsent === 0 ||
        confirm({
            title: `${counted(unsent, 'item')} not sent yet`,
            message: 'What has not been sent will be lost.',
            action,
            danger: true,
        });
}

export function useSignOut() {
    const dispatch = useDispatch();
    const mayLeave = useMayLeave();
    return async () => (await mayLeave('Sign out anyway')) && dispatch(signOut());
}
