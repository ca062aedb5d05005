import { moveSchema } from '../../../../rules/people';
import { counted } from '../../../../rules/text';
import FormUnit from '../form/FormUnit';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';

const UNCHANGED = 'Leave as it is';

const changesSchema = moveSchema
    .omit({ ids: true })
    .refine((changes) => Object.keys(changes).length > 0, 'Choose what to change.');

const chosen = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value?.length));

/** Asks what to change for several people, and has `move(changes)` do it. Resolves to whether it was done. */
export const askMove = (count, move) =>
    ask(`Change ${counted(count, 'person', 'people')}`, (answer) => (
        <SchemaForm
            schema={changesSchema}
            toInput={chosen}
            onSubmit={(changes) => move(changes).then(() => answer(true))}
        >
            <FormUnit name="siteId" kind="site" none={UNCHANGED} />
            <FormUnit name="departmentId" kind="department" none={UNCHANGED} />
            <FormUnit multiple name="addGroupIds" kind="group" label="Add to groups" none="None" />
            <FormUnit multiple name="removeGroupIds" kind="group" label="Take out of groups" none="None" />
            <SubmitButton title="Change them" />
        </SchemaForm>
    ));
