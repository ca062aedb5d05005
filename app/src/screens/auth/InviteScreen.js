import { Linking } from 'react-native';
import { INVITE_CODE_LENGTH, plainInviteCode, redeemSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import ServerForm from '../../components/auth/ServerForm';
import { useEnter } from '../../components/auth/useEnter';
import ActionButton from '../../components/common/ActionButton';
import FormCode from '../../components/form/FormCode';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { canOpenPhoneApp, fixedServer } from '../../platform/host';

/** People paste a code with spaces, or the whole link. */
const codeIn = (text) => plainInviteCode(text.split('code=').at(-1));

function InviteScreen({ navigation, route: { params: { code, server: offered } = {} } }) {
    const { enter, factorField } = useEnter('/auth/redeem');
    const { server } = useSession();
    if (!server || (!fixedServer && offered && offered !== server)) {
        return <ServerForm offered={offered} onChosen={() => navigation.setParams({ server: undefined })} />;
    }
    const openPhoneApp = () =>
        Linking.openURL(
            `hrhub://app/invite?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`,
        );
    return (
        <Entrance title={t('Welcome')} hint={t('Choose a password to start using HR Hub.')}>
            <SchemaForm key={code} schema={redeemSchema} initialValues={{ code }} onSubmit={enter}>
                <Card>
                    {code ? (
                        <Strip icon="ticket-alt" text={t('Invite code {code}', { code })} />
                    ) : (
                        <FormCode
                            name="code"
                            label={t('Invite code')}
                            type="alphanumeric"
                            length={INVITE_CODE_LENGTH}
                            clean={codeIn}
                        />
                    )}
                    <FormText name="password" label={t('New password')} kind="newPassword" submits />
                    {factorField}
                    <SubmitButton title={t('Join')} />
                </Card>
            </SchemaForm>
            {canOpenPhoneApp && code && (
                <ActionButton kind="tinted" title={t('Continue in the phone app')} onPress={openPhoneApp} />
            )}
            <ActionButton
                kind="plain"
                small
                title={t('Back to sign in')}
                onPress={() => navigation.popTo('SignIn')}
            />
        </Entrance>
    );
}

export default InviteScreen;
