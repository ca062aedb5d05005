import { useDispatch, useSelector } from 'react-redux';
import { confirm } from '../components/ui/dialogs';
import { t } from '../i18n';
import { unsentCount } from '../store/outbox';
import { signOut } from '../store/session';

/** Returns `(action) => Promise<boolean>`: whether the sign-in may end. It asks first if writes are unsent. */
export function useMayLeave() {
    const unsent = useSelector(unsentCount);
    return async (action) =>
        unsent === 0 ||
        confirm({
            title: t('{count, plural, one {# item} other {# items}} not sent yet', { count: unsent }),
            message: t('What has not been sent will be lost.'),
            action,
            danger: true,
        });
}

export function useSignOut() {
    const dispatch = useDispatch();
    const mayLeave = useMayLeave();
    return async () => (await mayLeave(t('Sign out anyway'))) && dispatch(signOut());
}
