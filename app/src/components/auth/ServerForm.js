import { useDispatch } from 'react-redux';
import { serverSchema } from '../../../../rules/accounts';
import { t } from '../../i18n';
import { chooseServer } from '../../store/session';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import Entrance from './Entrance';

/** Asks a phone for its company's server. One `offered` by a link is shown, and used only once the person agrees. */
function ServerForm({ offered, onChosen }) {
    const dispatch = useDispatch();
    async function connect({ address }) {
        await dispatch(chooseServer(address));
        onChosen?.();
    }
    const hint = offered
        ? t("Your invite leads to this server. Continue only if it is your company's.")
        : t('Your company runs its own HR Hub. HR can tell you its address.');
    return (
        <Entrance title={t('Find your company')} hint={hint}>
            <SchemaForm
                key={offered}
                schema={serverSchema}
                initialValues={{ address: offered }}
                onSubmit={connect}
            >
                <Card>
                    <FormText
                        name="address"
                        label={t('Server address')}
                        kind="url"
                        placeholder={t('hr.example.com')}
                        submits
                    />
                    <SubmitButton title={t('Continue')} />
                </Card>
            </SchemaForm>
        </Entrance>
    );
}

export default ServerForm;
