import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { signInSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import ServerForm from '../../components/auth/ServerForm';
import ActionButton from '../../components/common/ActionButton';
import Text from '../../components/common/Text';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useSession } from '../../hooks/useSession';
import { fixedServer } from '../../platform/host';
import { enterThrough } from '../../store/session';

function SignInScreen({ navigation }) {
    const dispatch = useDispatch();
    const { server, notice } = useSession();
    const [isChangingServer, setChangingServer] = useState(false);
    if (!server || isChangingServer) return <ServerForm onChosen={() => setChangingServer(false)} />;
    return (
        <Entrance title="HR Hub" hint="Sign in with your company e-mail.">
            <SchemaForm
                schema={signInSchema}
                onSubmit={(body) => dispatch(enterThrough('/auth/login', body))}
            >
                {({ submitFailed }) => (
                    <Card>
                        {notice && !submitFailed && <Strip tone="error" text={notice} />}
                        <FormText name="email" label="E-mail" kind="email" />
                        <FormText name="password" label="Password" kind="password" submits />
                        <SubmitButton title="Sign in" />
                    </Card>
                )}
            </SchemaForm>
            <ActionButton
                kind="tinted"
                title="I have an invite code"
                onPress={() => navigation.navigate('Invite')}
            />
            <Text variant="caption" color="secondary" center>
                Forgot your password? Ask HR for a new code.
            </Text>
            {!fixedServer && (
                <ActionButton
                    kind="plain"
                    small
                    title={server.replace(/^https:\/\//, '')}
                    label={`Change server: ${server}`}
                    icon="server"
                    onPress={() => setChangingServer(true)}
                />
            )}
        </Entrance>
    );
}

export default SignInScreen;
