import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { useKiosksInfiniteQuery, useRevokeKioskMutation } from '../../services/kiosk.service';
import { dayLabel } from '../../i18n/formats';
import { report } from '../../utils/toast';

function KiosksScreen({ navigation }) {
    const [revokeKiosk] = useRevokeKioskMutation();
    async function revoke({ id, label }) {
        const message = t('It stops working at once, and goes back to the sign-in screen.');
        if (
            await confirm({
                title: t('Revoke {label}?', { label }),
                message,
                action: t('Revoke'),
                danger: true,
            })
        ) {
            report(revokeKiosk(id), t('Kiosk revoked'));
        }
    }
    const renderKiosk = ({ item }) => (
        <Card flush>
            <MenuRow
                icon="tablet-alt"
                tone="cyan"
                title={item.label}
                hint={t('Paired on {day}', { day: dayLabel(item.pairedAt) })}
                trailing={
                    <ActionButton
                        small
                        kind="tinted"
                        tone="error"
                        title={t('Revoke')}
                        label={t('Revoke {label}', { label: item.label })}
                        onPress={() => revoke(item)}
                    />
                }
            />
        </Card>
    );
    return (
        <Screen
            title={t('Kiosk setup')}
            footer={
                <ActionButton
                    icon="link"
                    title={t('Pair this device')}
                    onPress={() => navigation.navigate('PairKiosk')}
                />
            }
        >
            <PagedList
                query={useKiosksInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
                renderItem={renderKiosk}
                empty={{
                    icon: 'tablet-alt',
                    title: t('No kiosks yet'),
                    hint: t(
                        'Sign in on a shared tablet and pair it. People then find their name there and take their photo.',
                    ),
                }}
            />
        </Screen>
    );
}

export default KiosksScreen;
