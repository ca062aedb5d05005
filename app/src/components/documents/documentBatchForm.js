import { documentBatchFields } from '../../../../rules/batches';
import { t } from '../../i18n';
import FormSwitch from '../form/FormSwitch';
import { NameFields } from './DocumentFields';

const Details = () => (
    <>
        <NameFields />
        <FormSwitch
            name="requiresAck"
            label={t('Ask for confirmation')}
            hint={t('Each person confirms that they have read theirs.')}
        />
    </>
);

/** What the upload form asks of a batch of personal documents, besides its files. */
export const documentBatchForm = {
    Details,
    fields: documentBatchFields,
    firstValues: { requiresAck: false },
    toRequest: (input) => input,
};
