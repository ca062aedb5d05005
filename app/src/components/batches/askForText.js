import * as z from 'zod';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';

/** Asks for one value, checked by the schema `field`. Resolves to `{ value }`, or to undefined. Other options are the text field's. */
export const askForText = (title, { field, initial = '', action, ...input }) =>
    ask(title, (answer) => (
        <SchemaForm schema={z.object({ value: field })} initialValues={{ value: initial }} onSubmit={answer}>
            <FormText name="value" autoFocus submits {...input} />
            <SubmitButton title={action} />
        </SchemaForm>
    ));
