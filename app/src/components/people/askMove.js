import { moveSchema } from '../../../../rules/people';
import { t } from '../../i18n';
import FormUnit from '../form/FormUnit';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';

const changesSchema = () =>
    moveSchema
        .omit({ ids: true })
        .refine((changes) => Object.keys(changes).length > 0, t('Choose what to change.'));

const chosen = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value?.length));

/** Asks what to change for several people, and has `move(changes)` do it. Resolves to whether it was done. */
export const askMove = (count, move) =>
    ask(t('{count, plural, one {Change # person} other {Change # people}}', { count }), (answer) => (
        <SchemaForm
            schema={changesSchema()}
            toInput={chosen}
            onSubmit={(changes) => move(changes).then(() => answer(true))}
        >
            <FormUnit name="siteId" kind="site" none={t('Leave as it is')} />
            <FormUnit name="departmentId" kind="department" none={t('Leave as it is')} />
            <FormUnit multiple name="addGroupIds" kind="group" label={t('Add to groups')} none={t('None')} />
            <FormUnit
                multiple
                name="removeGroupIds"
                kind="group"
                label={t('Take out of groups')}
                none={t('None')}
            />
            <SubmitButton title={t('Change them')} />
        </SchemaForm>
    ));
