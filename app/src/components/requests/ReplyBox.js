import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { REQUEST_TEXT_MAX, requestMessageSchema } from '../../../../rules/requests';
import { useSendRequestMessageMutation } from '../../services/requests.service';
import FormText from '../form/FormText';
import LeaveGuard from '../form/LeaveGuard';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';

/** Writes in a request's thread. What was typed stays until it has been sent. */
function ReplyBox({ request, label }) {
    const [sendMessage] = useSendRequestMessageMutation();
    const [id, setId] = useState(() => newId());
    async function send({ text }) {
        await sendMessage({ request, id, text }).unwrap();
        setId(newId());
    }
    return (
        <SchemaForm key={id} schema={requestMessageSchema} onSubmit={send}>
            <Card>
                <LeaveGuard />
                <FormText name="text" label={label} multiline limit={REQUEST_TEXT_MAX} />
                <SubmitButton kind="tinted" icon="paper-plane" title="Send message" />
            </Card>
        </SchemaForm>
    );
}

export default ReplyBox;
