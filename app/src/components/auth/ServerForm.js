import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { chooseServer } from '../../store/session';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import Entrance from './Entrance';

const ADDRESS = /^(https?:\/\/)?([\w.-]+(:\d+)?)(\/.*)?$/;
const FAULT = 'Enter an address such as hr.example.com.';

const schema = z.object({
    address: z
        .string({ error: FAULT })
        .trim()
        .toLowerCase()
        .regex(ADDRESS, FAULT)
        .transform((address) =>
            address.replace(ADDRESS, (whole, scheme, host) => (scheme || 'https://') + host),
        ),
});

/** Asks a phone for its company's server. One `offered` by a link is shown, and used only once the person agrees. */
function ServerForm({ offered, onChosen }) {
    const dispatch = useDispatch();
    async function connect({ address }) {
        await dispatch(chooseServer(address));
        onChosen?.();
    }
    const hint = offered
        ? "Your invite leads to this server. Continue only if it is your company's."
        : 'Your company runs its own HR Hub. HR can tell you its address.';
    return (
        <Entrance title="Find your company" hint={hint}>
            <SchemaForm key={offered} schema={schema} initialValues={{ address: offered }} onSubmit={connect}>
                <Card>
                    <FormText
                        name="address"
                        label="Server address"
                        kind="url"
                        placeholder="hr.example.com"
                        submits
                    />
                    <SubmitButton title="Continue" />
                </Card>
            </SchemaForm>
        </Entrance>
    );
}

export default ServerForm;
