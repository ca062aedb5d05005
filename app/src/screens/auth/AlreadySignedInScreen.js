import Entrance from '../../components/auth/Entrance';
import ActionButton from '../../components/common/ActionButton';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { navigationRef } from '../../navigation/subjects';

/** Where an invite's link leads on a device that is signed in. It may be meant for someone else. */
function AlreadySignedInScreen({ navigation, route: { params } }) {
    const name = useSession().employee?.fullName;
    const signOut = useSignOut();
    async function followLink() {
        if ((await signOut()) === false) return;
        navigationRef.resetRoot({ index: 1, routes: [{ name: 'SignIn' }, { name: 'Invite', params }] });
    }
    const stay = () =>
        navigation.reset({ index: 0, routes: [{ name: navigation.getState().routeNames[0] }] });
    return (
        <Entrance
            title={t('Use this link?')}
            hint={t('This link is for choosing a password, but {name} is signed in on this device.', {
                name,
            })}
        >
            <ActionButton title={t('Sign out and use the link')} onPress={followLink} />
            <ActionButton kind="tinted" title={t('Stay signed in as {name}', { name })} onPress={stay} />
        </Entrance>
    );
}

export default AlreadySignedInScreen;
