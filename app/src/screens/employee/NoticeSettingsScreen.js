import { NOTICE_KINDS } from '../../../../rules/notifications';
import Stack from '../../components/common/Stack';
import SwitchRow from '../../components/common/SwitchRow';
import Text from '../../components/common/Text';
import { lookOfKind } from '../../components/notifications/kindLooks';
import PermissionStrip from '../../components/notifications/PermissionStrip';
import IconTile from '../../components/ui/IconTile';
import Loaded from '../../components/ui/Loaded';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { t } from '../../i18n';
import { useChangeNoticeSettingsMutation, useNoticeSettingsQuery } from '../../services/inbox.service';
import { report } from '../../utils/toast';

function KindSwitch({ kind, isOn }) {
    const [change] = useChangeNoticeSettingsMutation();
    const { icon, tone, setting, hint } = lookOfKind(kind);
    return (
        <Stack row>
            <IconTile icon={icon} tone={tone} />
            <Stack fill>
                <SwitchRow
                    label={setting}
                    hint={hint}
                    value={isOn}
                    onChange={(value) => report(change({ [kind]: value }))}
                />
            </Stack>
        </Stack>
    );
}

function NoticeSettingsScreen() {
    const query = useNoticeSettingsQuery();
    return (
        <Screen title={t('Notification settings')}>
            <Page onRefresh={query.refetch}>
                <PermissionStrip />
                <Loaded query={query}>
                    {(settings) => (
                        <TitledGroup title={t('Notify me about')}>
                            {NOTICE_KINDS.map((kind) => (
                                <KindSwitch key={kind} kind={kind} isOn={settings[kind]} />
                            ))}
                        </TitledGroup>
                    )}
                </Loaded>
                <Text variant="caption" color="secondary">
                    {t(
                        'These apply to all your devices. What you turn off still shows under the bell, and HR may also e-mail you a must-read that you have not seen.',
                    )}
                </Text>
            </Page>
        </Screen>
    );
}

export default NoticeSettingsScreen;
