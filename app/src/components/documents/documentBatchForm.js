import { documentBatchFields } from '../../../../rules/batches';
import { NameFields, RequestFields } from './DocumentFields';

const Details = () => (
    <>
        <NameFields />
        <RequestFields />
    </>
);

/** What the upload form asks of a batch of personal documents, besides its files. */
export const documentBatchForm = {
    Details,
    fields: documentBatchFields,
    firstValues: { requiresAck: false },
    toRequest: ({ ackDueDay, ...input }) => ({
        ...input,
        ...((input.requiresAck || input.requiresSignature) && { ackDueDay }),
    }),
};
