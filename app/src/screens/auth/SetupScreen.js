import { useDispatch } from 'react-redux';
import { setupSchema } from '../../../../rules/accounts';
import Entrance from '../../components/auth/Entrance';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import TitledGroup from '../../components/ui/TitledGroup';
import { enterThrough } from '../../store/session';

function SetupScreen({ route }) {
    const dispatch = useDispatch();
    const initialValues = {
        token: route.params?.token ?? '',
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        currency: '',
    };
    return (
        <Entrance title="Set up HR Hub" hint="Create your company and its first admin.">
            <SchemaForm
                schema={setupSchema}
                initialValues={initialValues}
                onSubmit={(body) => dispatch(enterThrough('/auth/setup', body))}
            >
                <TitledGroup title="Company" icon="building">
                    <FormText name="name" label="Company name" kind="name" />
                    <FormText
                        name="timeZone"
                        label="Time zone"
                        kind="code"
                        hint="Days and schedules follow it."
                    />
                    <FormText
                        name="currency"
                        label="Currency"
                        kind="code"
                        placeholder="EUR"
                        hint="The three-letter code on your payslips."
                    />
                </TitledGroup>
                <TitledGroup title="You" icon="user-shield" tone="violet">
                    <FormText name="adminName" label="Your name" kind="name" />
                    <FormText name="adminEmail" label="E-mail" kind="email" />
                    <FormText name="password" label="Password" kind="newPassword" submits />
                </TitledGroup>
                <SubmitButton title="Create company" />
            </SchemaForm>
        </Entrance>
    );
}

export default SetupScreen;
