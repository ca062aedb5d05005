import { DECLINE_REASON_MAX, declineSchema } from '../../../../rules/signatures';
import { t } from '../../i18n';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';

/** Asks for the reason and calls `send` with it. The dialog stays, with the text, if that fails. */
export const askToDecline = ({ version }, send) =>
    ask(t('Decline to sign'), (answer) => (
        <SchemaForm
            schema={declineSchema}
            initialValues={{ version }}
            onSubmit={(input) => send(input).then(answer)}
        >
            <FormText
                name="reason"
                label={t('Reason')}
                hint={t('HR reads this. You can still sign later.')}
                limit={DECLINE_REASON_MAX}
                multiline
                autoFocus
            />
            <SubmitButton title={t('Decline to sign')} />
        </SchemaForm>
    ));
