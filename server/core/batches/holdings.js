import { phrases } from '../../../rules/wording.js';
import { mentionsAny } from '../../platform/database/mentions.js';
import { json } from '../../platform/database/rows.js';
import { deleteFiles } from '../files/index.js';
import { fileIdsOf, recount } from './entries.js';
import { batchTransaction } from './store.js';

const say = phrases('batchErasure', { namedErased: 'It names someone who has been erased.' });

/** Takes a person's entries out of the batches of one type, or of all, with the files that were kept or still wait. */
export const eraseEntriesOf = (ctx, person, type) =>
    batchTransaction(ctx, person, async (tx) => {
        const batches = tx.db
            .selectFrom('batches')
            .select('id')
            .where((eb) => eb.and({ companyId: person.companyId, type }));
        const entries = await tx.db
            .deleteFrom('batchEntries')
            .where('batchId', 'in', batches)
            .where((eb) => eb('employeeId', '=', person.id).or('suggestedEmployeeId', '=', person.id))
            .returningAll()
            .execute();
        await deleteFiles(tx, fileIdsOf(entries));
        await recount(tx, entries);
    });

export const holdings = {
    batchEntries: {
        async erase(tx, { person, aliases }) {
            await eraseEntriesOf(tx, person);
            await tx.db
                .updateTable('batchEntries')
                .set({ reason: json(say.namedErased()) })
                .where('companyId', '=', person.companyId)
                .where(mentionsAny(tx, 'reason', aliases))
                .execute();
        },
    },
};
