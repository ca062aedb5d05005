import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { momentLabel } from '../../i18n/formats';
import { useDevicesInfiniteQuery, useEndDeviceMutation } from '../../services/signIns.service';
import { report } from '../../utils/toast';

const PHONE_SYSTEM = /^(Android|iOS)$/;

function nameOf({ browser, system }) {
    if (!system) return browser ?? t('Unknown device');
    return browser ? t('{browser} on {system}', { browser, system }) : t('The app on {system}', { system });
}

function Device({ device }) {
    const { id, system, isThisDevice, lastUsedAt } = device;
    const [endDevice] = useEndDeviceMutation();
    const signOut = useSignOut();
    const name = nameOf(device);
    const hint = isThisDevice ? t('This device') : t('Last used {when}', { when: momentLabel(lastUsedAt) });
    return (
        <Card flush>
            <MenuRow
                icon={PHONE_SYSTEM.test(system) ? 'mobile-alt' : 'laptop'}
                tone={isThisDevice ? 'success' : 'neutral'}
                title={name}
                hint={hint}
                trailing={
                    <ActionButton
                        small
                        kind="tinted"
                        tone="error"
                        title={t('Sign out')}
                        label={t('Sign out: {name}, {hint}', { name, hint })}
                        onPress={isThisDevice ? signOut : () => report(endDevice(id), t('Signed out there'))}
                    />
                }
            />
        </Card>
    );
}

const DevicesScreen = () => (
    <Screen title={t('Your devices')}>
        <PagedList
            query={useDevicesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
            header={
                <Strip text={t('If you do not know one of these, sign it out and change your password.')} />
            }
            renderItem={({ item }) => <Device device={item} />}
            empty={{ icon: 'laptop', title: t('No devices') }}
        />
    </Screen>
);

export default DevicesScreen;
