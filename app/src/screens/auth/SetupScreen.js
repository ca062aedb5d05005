import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { setupSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import RegionFields from '../../components/company/RegionFields';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import TitledGroup from '../../components/ui/TitledGroup';
import { useEntrance } from '../../hooks/useEntrance';
import { t } from '../../i18n';
import { enterThrough } from '../../store/session';

function SetupScreen({ route, navigation }) {
    const dispatch = useDispatch();
    const { isSetUp } = useEntrance();
    useEffect(() => {
        if (isSetUp) navigation.reset({ routes: [{ name: 'SignIn' }] });
    }, [isSetUp, navigation]);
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
                    <RegionFields />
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
