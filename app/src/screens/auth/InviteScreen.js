import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { INVITE_CODE_LENGTH, plainInviteCode, redeemSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import ServerForm from '../../components/auth/ServerForm';
import ActionButton from '../../components/common/ActionButton';
import FormCode from '../../components/form/FormCode';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useSession } from '../../hooks/useSession';
import { canOpenPhoneApp, fixedServer } from '../../platform/host';
import { enterThrough } from '../../store/session';

/** People paste a code with spaces, or the whole link. */
const codeIn = (text) => plainInviteCode(text.split('code=').at(-1));

function InviteScreen({ navigation, route: { params: { code, server: offered } = {} } }) {
    const dispatch = useDispatch();
    const { server } = useSession();
    if (!server || (!fixedServer && offered && offered !== server)) {
        return <ServerForm offered={offered} onChosen={() => navigation.setParams({ server: undefined })} />;
    }
    const openPhoneApp = () =>
        Linking.openURL(
            `hrhub://app/invite?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`,
        );
    return (
        <Entrance title="Welcome" hint="Choose a password to start using HR Hub.">
            <SchemaForm
                key={code}
                schema={redeemSchema}
                initialValues={{ code }}
                onSubmit={(body) => dispatch(enterThrough('/auth/redeem', body))}
            >
                <Card>
                    {code ? (
                        <Strip icon="ticket-alt" text={`Invite code ${code}`} />
                    ) : (
                        <FormCode
                            name="code"
                            label="Invite code"
                            type="alphanumeric"
                            length={INVITE_CODE_LENGTH}
                            clean={codeIn}
                        />
                    )}
                    <FormText name="password" label="New password" kind="newPassword" submits />
                    <SubmitButton title="Join" />
                </Card>
            </SchemaForm>
            {canOpenPhoneApp && code && (
                <ActionButton kind="tinted" title="Continue in the phone app" onPress={openPhoneApp} />
            )}
            <ActionButton
                kind="plain"
                small
                title="Back to sign in"
                onPress={() => navigation.popTo('SignIn')}
            />
        </Entrance>
    );
}

export default InviteScreen;
