import { useState } from 'react';
import { forgottenSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import ActionButton from '../../components/common/ActionButton';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import Strip from '../../components/ui/Strip';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import { t } from '../../i18n';
import { callPublic } from '../../services/http.service';

function MailForm() {
    const [email, setEmail] = useState(null);
    const ask = (body) => callPublic('/auth/forgot', body).then(() => setEmail(body.email));
    return (
        <SchemaForm schema={forgottenSchema} onSubmit={ask}>
            <Card>
                <FormText name="email" label={t('E-mail')} kind="email" submits />
                {email && (
                    <Strip
                        tone="success"
                        text={t('If {email} has an account, a code is on its way there.', { email })}
                    />
                )}
                <SubmitButton title={t('E-mail me a code')} />
            </Card>
        </SchemaForm>
    );
}

function ForgottenScreen({ navigation }) {
    const sendsNoMail = useSignInOptions().resetsByMail === false;
    return (
        <Entrance title={t('Forgot your password?')} hint={t('A code lets you choose a new one.')}>
            {!sendsNoMail && <MailForm />}
            <Strip
                text={
                    sendsNoMail
                        ? t("Ask one of your company's HR Hub admins for a new code.")
                        : t("No e-mail address? Ask one of your company's HR Hub admins for a new code.")
                }
            />
            <ActionButton
                kind="tinted"
                title={t('I have a code')}
                onPress={() => navigation.navigate('Invite')}
            />
            <ActionButton
                kind="plain"
                small
                title={t('Back to sign in')}
                onPress={() => navigation.popTo('SignIn')}
            />
        </Entrance>
    );
}

export default ForgottenScreen;
