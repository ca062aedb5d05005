import { ERASED, changeEntries, entriesWithFiles } from '../entries.js';
import { batchTransaction } from '../store.js';

/* What a feature tells the batches of the things that they sent. */

/** The viewer has been handed a file. If it is theirs, it counts as viewed in its batch. */
export async function noteViewed(ctx, viewer, fileId) {
    const unviewed = async (within) =>
        (await entriesWithFiles(within, [fileId])).filter(
            ({ state, employeeId, viewedAt }) => state === 'saved' && employeeId === viewer.id && !viewedAt,
        );
    if ((await unviewed(ctx)).length === 0) return;
    await batchTransaction(ctx, viewer, async (tx) =>
        changeEntries(tx, await unviewed(tx), { viewedAt: tx.now() }),
    );
}

/** These files have been erased or withdrawn, and not through their batches. */
export const noteErased = (ctx, actor, fileIds) =>
    batchTransaction(ctx, actor, async (tx) =>
        changeEntries(tx, await entriesWithFiles(tx, fileIds), ({ state }) => ({
            ...ERASED,
            state: state === 'saved' ? 'recalled' : state,
        })),
    );
