import { useState } from 'react';
import { isAddress, signInFormSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import ServerForm from '../../components/auth/ServerForm';
import { useEnter } from '../../components/auth/useEnter';
import ActionButton from '../../components/common/ActionButton';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useRememberedCompany } from '../../hooks/useRememberedCompany';
import { useSession } from '../../hooks/useSession';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import { t } from '../../i18n';
import { fixedServer } from '../../platform/host';

/** On a server with several companies, a number is looked up in the one that the device knows, or one that is named. */
const CompanyField = ({ known, onChange }) =>
    known ? (
        <Strip
            icon="building"
            text={known.name}
            action={
                <ActionButton
                    kind="plain"
                    small
                    title={t('Change')}
                    label={t('Change company')}
                    onPress={onChange}
                />
            }
        />
    ) : (
        <FormText name="company" label={t('Company name')} kind="name" hint={t('As on your invite.')} />
    );

function SignInForm() {
    const { notice } = useSession();
    const { needsCompany } = useSignInOptions();
    const { enter, factorField } = useEnter('/auth/login');
    const [isOtherCompany, setOtherCompany] = useState(false);
    const remembered = useRememberedCompany();
    const known = isOtherCompany ? null : remembered;
    const signIn = ({ login, company, ...secrets }) =>
        enter({
            ...secrets,
            ...(isAddress(login)
                ? { email: login }
                : { employeeNumber: login, company: known?.id ?? company }),
        });
    return (
        <SchemaForm schema={signInFormSchema} onSubmit={signIn}>
            {({ submitFailed, values: { login } }) => (
                <Card>
                    {notice && !submitFailed && <Strip tone="error" text={notice} />}
                    <FormText
                        name="login"
                        label={t('E-mail or employee number')}
                        kind="email"
                        autoComplete="username"
                    />
                    <FormText name="password" label={t('Password')} kind="password" submits />
                    {Boolean(needsCompany && login && !isAddress(login)) && (
                        <CompanyField known={known} onChange={() => setOtherCompany(true)} />
                    )}
                    {factorField}
                    <SubmitButton title={t('Sign in')} />
                </Card>
            )}
        </SchemaForm>
    );
}

function SignInScreen({ navigation }) {
    const { server } = useSession();
    const [isChangingServer, setChangingServer] = useState(false);
    if (!server || isChangingServer) return <ServerForm onChosen={() => setChangingServer(false)} />;
    return (
        <Entrance title="HR Hub" hint={t('Your payslips, documents and company news.')}>
            <SignInForm />
            <ActionButton
                kind="tinted"
                title={t('I have a code')}
                onPress={() => navigation.navigate('Invite')}
            />
            <ActionButton
                kind="plain"
                small
                title={t('Forgot your password?')}
                onPress={() => navigation.navigate('Forgotten')}
            />
            {!fixedServer && (
                <ActionButton
                    kind="plain"
                    small
                    title={server.replace(/^https:\/\//, '')}
                    label={t('Change server: {server}', { server })}
                    icon="server"
                    onPress={() => setChangingServer(true)}
                />
            )}
        </Entrance>
    );
}

export default SignInScreen;
