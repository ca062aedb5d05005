import { StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import Avatar from '../../components/ui/Avatar';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { ROLE_LOOKS } from '../../config/labels';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { colors, radius, space, tones } from '../../theme/tokens';

function AccountScreen() {
    const { employee } = useSession();
    return (
        <Screen title="Profile">
            <Page>
                <Stack center gap="sm" style={styles.hero}>
                    <Avatar person={employee} size={96} style={styles.avatar} />
                    <Text variant="headline" color="onFill" center>
                        {employee.fullName}
                    </Text>
                    <Text color="onFill" center>
                        {employee.company.name}
                    </Text>
                </Stack>
                <TitledGroup title="About you" icon="id-card" flush>
                    <MenuRow
                        icon="sitemap"
                        tone="cyan"
                        title={employee.departmentName ?? 'None'}
                        hint="Department"
                    />
                    <MenuRow
                        icon="user-tag"
                        tone="violet"
                        title={ROLE_LOOKS[employee.role].label}
                        hint="Role"
                    />
                    <MenuRow icon="envelope" tone="info" title={employee.email} hint="E-mail" />
                </TitledGroup>
                <ActionButton
                    kind="tinted"
                    tone="error"
                    icon="sign-out-alt"
                    title="Sign out"
                    onPress={useSignOut()}
                />
            </Page>
        </Screen>
    );
}

const styles = StyleSheet.create({
    hero: { padding: space.xl, borderRadius: radius.sheet, backgroundColor: tones.primary.ink },
    avatar: { borderWidth: 4, borderColor: colors.card },
});

export default AccountScreen;
