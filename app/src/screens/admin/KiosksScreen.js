import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { useKiosksInfiniteQuery, useRevokeKioskMutation } from '../../services/kiosk.service';
import { dayLabel } from '../../i18n/formats';
import { report } from '../../utils/toast';

function KiosksScreen({ navigation }) {
    const [revokeKiosk] = useRevokeKioskMutation();
    async function revoke({ id, label }) {
        const message = 'It stops working at once, and goes back to the sign-in screen.';
        if (await confirm({ title: `Revoke ${label}?`, message, action: 'Revoke', danger: true })) {
            report(revokeKiosk(id), 'Kiosk revoked');
        }
    }
    const renderKiosk = ({ item }) => (
        <Card flush>
            <MenuRow
                icon="tablet-alt"
                tone="cyan"
                title={item.label}
                hint={`Paired on ${dayLabel(item.pairedAt)}`}
                trailing={
                    <ActionButton
                        small
                        kind="tinted"
                        tone="error"
                        title="Revoke"
                        label={`Revoke ${item.label}`}
                        onPress={() => revoke(item)}
                    />
                }
            />
        </Card>
    );
    return (
        <Screen
            title="Kiosk setup"
            footer={
                <ActionButton
                    icon="link"
                    title="Pair this device"
                    onPress={() => navigation.navigate('PairKiosk')}
                />
            }
        >
            <PagedList
                query={useKiosksInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
                renderItem={renderKiosk}
                empty={{
                    icon: 'tablet-alt',
                    title: 'No kiosks yet',
                    hint: 'Sign in on a shared tablet and pair it. People then find their name there and take their photo.',
                }}
            />
        </Screen>
    );
}

export default KiosksScreen;
