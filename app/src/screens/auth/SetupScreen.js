import { useDispatch } from 'react-redux';
import { setupSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import TitledGroup from '../../components/ui/TitledGroup';
import { t } from '../../i18n';
import { enterThrough } from '../../store/session';

function SetupScreen({ route }) {
    const dispatch = useDispatch();
    const initialValues = {
        token: route.params?.token ?? '',
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        currency: '',
    };
    return (
        <Entrance title={t('Set up HR Hub')} hint={t('Create your company and its first admin.')}>
            <SchemaForm
                schema={setupSchema}
                initialValues={initialValues}
                onSubmit={(body) => dispatch(enterThrough('/auth/setup', body))}
            >
                <TitledGroup title={t('Company')} icon="building">
                    <FormText name="name" label={t('Company name')} kind="name" />
                    <FormText
                        name="timeZone"
                        label={t('Time zone')}
                        kind="code"
                        hint={t('Days and schedules follow it.')}
                    />
                    <FormText
                        name="currency"
                        label={t('Currency')}
                        kind="code"
                        placeholder={t('EUR')}
                        hint={t('The three-letter code on your payslips.')}
                    />
                </TitledGroup>
                <TitledGroup title={t('You')} icon="user-shield" tone="violet">
                    <FormText name="adminName" label={t('Your name')} kind="name" />
                    <FormText name="adminEmail" label={t('E-mail')} kind="email" />
                    <FormText name="password" label={t('Password')} kind="newPassword" submits />
                </TitledGroup>
                <SubmitButton title={t('Create company')} />
            </SchemaForm>
        </Entrance>
    );
}

export default SetupScreen;
