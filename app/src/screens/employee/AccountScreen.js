import FactorResetNote from '../../components/auth/FactorResetNote';
import ActionButton from '../../components/common/ActionButton';
import Text from '../../components/common/Text';
import DataButton from '../../components/people/DataButton';
import PersonHero from '../../components/people/PersonHero';
import PhotoButton from '../../components/people/PhotoButton';
import ThemeChoice from '../../components/people/ThemeChoice';
import Card from '../../components/ui/Card';
import LanguageChoice from '../../components/ui/LanguageChoice';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import TitledGroup from '../../components/ui/TitledGroup';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { useMenu } from '../../navigation/menus';

function AccountScreen() {
    const { employee } = useSession();
    const rows = useMenu('account');
    return (
        <Screen title={t('Profile')}>
            <Page>
                <PersonHero person={employee} photoAction={!employee.limitedAs && <PhotoButton />}>
                    <Text color="onFill" center>
                        {employee.company.name}
                    </Text>
                </PersonHero>
                <FactorResetNote />
                <TitledGroup title={t('Settings')} flush>
                    {rows.map((row) => (
                        <MenuRow key={row.title} {...row} />
                    ))}
                </TitledGroup>
                <Card>
                    <LanguageChoice />
                </Card>
                <ThemeChoice />
                <DataButton />
                <ActionButton
                    kind="tinted"
                    tone="error"
                    icon="sign-out-alt"
                    title={t('Sign out')}
                    onPress={useSignOut()}
                />
            </Page>
        </Screen>
    );
}

export default AccountScreen;
