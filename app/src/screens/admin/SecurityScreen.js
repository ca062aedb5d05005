import ActionButton from '../../components/common/ActionButton';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import Card from '../../components/ui/Card';
import { confirm } from '../../components/ui/dialogs';
import MenuRow from '../../components/ui/MenuRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import { tokenRightLabel } from '../../config/labels';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { listLabel, momentLabel } from '../../i18n/formats';
import {
    useApiTokensInfiniteQuery,
    useRequireFactorMutation,
    useRevokeTokenMutation,
} from '../../services/signIns.service';
import { report } from '../../utils/toast';

function FactorRule({ onSetUp }) {
    const { hasSecondFactor, company } = useSession().employee;
    const [requireFactor, { isLoading }] = useRequireFactorMutation();
    const mustSetUp = !hasSecondFactor && !company.requiresSecondFactor;
    return (
        <Card>
            <SwitchRow
                label={t('Require two-step sign-in')}
                hint={t('Admins, HR and others with rights can do nothing else until they have set it up.')}
                value={company.requiresSecondFactor}
                disabled={mustSetUp || isLoading}
                onChange={(required) => report(requireFactor(required), t('Saved'))}
            />
            {mustSetUp && (
                <ActionButton small kind="tinted" title={t('Set up your own first')} onPress={onSetUp} />
            )}
        </Card>
    );
}

function usageOf({ isWorking, makerName: name, lastUsedAt }) {
    if (!isWorking) return t('Stopped: {name} made it, and is no longer an admin', { name });
    return lastUsedAt ? t('Last used {when}', { when: momentLabel(lastUsedAt) }) : t('Never used');
}

function Token({ token }) {
    const { id, name, permissions, isWorking } = token;
    const [revokeToken] = useRevokeTokenMutation();
    async function revoke() {
        const question = {
            title: t('Revoke {name}?', { name }),
            message: t('Scripts that use it stop at once.'),
        };
        if (await confirm({ ...question, action: t('Revoke'), danger: true }))
            report(revokeToken(id), t('Token revoked'));
    }
    return (
        <Card flush>
            <MenuRow
                icon="key"
                tone={isWorking ? 'violet' : 'neutral'}
                title={name}
                hint={listLabel(permissions.map(tokenRightLabel))}
                trailing={
                    <ActionButton
                        small
                        kind="tinted"
                        tone="error"
                        title={t('Revoke')}
                        label={t('Revoke {name}', { name })}
                        onPress={revoke}
                    />
                }
            >
                <Text variant="caption" color={isWorking ? 'secondary' : 'error'}>
                    {usageOf(token)}
                </Text>
            </MenuRow>
        </Card>
    );
}

const SecurityScreen = ({ navigation }) => (
    <Screen
        title={t('Security')}
        add={{ label: t('New API token'), onPress: () => navigation.navigate('NewApiToken') }}
    >
        <PagedList
            query={useApiTokensInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })}
            header={
                <>
                    <FactorRule onSetUp={() => navigation.navigate('SecondFactor')} />
                    <Text variant="subtitle" role="heading" aria-level={2}>
                        {t('API tokens')}
                    </Text>
                </>
            }
            renderItem={({ item }) => <Token token={item} />}
            empty={{
                icon: 'key',
                title: t('No API tokens'),
                hint: t("A token lets a payroll or roster script in without anyone's password."),
            }}
        />
    </Screen>
);

export default SecurityScreen;
