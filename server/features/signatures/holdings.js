import { eraseSignatures } from './protection.js';
import { signedEntries } from './queries.js';
import { say } from './wording.js';

export const holdings = {
    signatures: {
        title: say.holding,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('signatures')
                .innerJoin('documents', 'documents.id', 'documentId')
                .select(['createdAt as at', 'title as text', 'documentId', 'signatures.version'])
                .select(['kind', 'name', 'drawing', 'reason'])
                .where('authorId', '=', id),
        filesOf: async (ctx, person, viewer) =>
            (await signedEntries(ctx, viewer, person)).map(({ fileId, name }) => ({ fileId, name })),
        /** What they countersigned is someone else's document, so its sealed copy stays. */
        async erase(tx, { person }) {
            await eraseSignatures(tx, { employeeId: person.id });
            await tx.db
                .updateTable('signatures')
                .set({ name: null, drawing: null })
                .where('authorId', '=', person.id)
                .execute();
        },
    },
};
