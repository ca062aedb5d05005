import { batchVisibleTo } from './access.js';
import { finishClosing } from './publish/recall.js';
import { sendWhenDue } from './publish/sending.js';
import { finishReceiving } from './receive.js';
import { notePreview } from './review/previews.js';
import { countWaiting } from './review/queries.js';
import { batchRoutes } from './routes.js';

/*
 * A batch takes many PDFs, finds whose each one is, lets HR review them, and sends them. A kind is what a feature
 * supplies to make batches of its own things:
 *
 * Names
 * - `type`: the batch as a subject, and the start of its jobs, events and audit actions.
 * - `item`: what one file becomes. `fileSubject` is the subject type of its file once it is sent.
 * - `permission`, `url`.
 * Intake
 * - `inputFields`: what a new batch takes besides its files. `identityOf(input)` lists those that make it another batch.
 * - `prepare(ctx, viewer, input, scratch)`: `{ details, reading?, complete?(entries), keep?(tx, batch) }`. `details` is
 *   stored with the batch, `reading` goes to `checkUploads`, and `complete` adds to the checked entries.
 * Slot
 * - `isMonthly`: whether a person has one of these a month. Otherwise they have one for the batch.
 * - `sentLike(ctx, batch)`: a query, as `sent`, for what people already have in such slots, with `subjectId`, `seq`,
 *   `batchId`, `employeeId`, `year`, `month`, `label`, `fileId` and `sha256`.
 * - `asUnchanged?(entry, sent)`, `asResent?(entry, earlier)`, `asReassigned?(entry)`: the kind's own fields of an entry
 *   whose bytes its owner has, that waited in an earlier batch, or that changes hands.
 * - `asMoved(entry)`, if it is monthly: an entry as it stands in the month that it has been moved to.
 * - `afterDecisions?(tx, batch, employeeIds)`.
 * Delivery
 * - `deliver(tx, sender, batch, entries)`: gives each entry to its owner as its `subjectId`. One that has `replaces`
 *   takes the place of that, whose file must be kept.
 * Withdrawal
 * - `endAccess(tx, batch)`: in few statements, hides all that the batch has sent. An entry whose `fileId` it clears stays sent.
 * - `withdraw(tx, actor, entries)`: takes sent entries back. Where one has `earlier`, that returns in its place; if as
 *   another subject, `withdraw` sets `earlier.subjectId`, and if not at all, it clears `earlier`.
 * - `forget?(tx, batch)`: drops what the kind keeps for a batch that is recalled or deleted.
 * Replies
 * - `views`: `{ batchFields, batch(batch), entryFields, entry(entry, batch), figureFields?, figures?(fn), groups? }`.
 */

/** The `routes`, `subjects`, `jobs` and `figures` that a feature declares for its kind of batch. */
export const batchesOf = (kind) => ({
    routes: batchRoutes(kind),
    subjects: {
        [kind.type]: { table: 'batches', visibleTo: batchVisibleTo(kind), onFileLink: notePreview(kind) },
    },
    jobs: {
        [`${kind.type}.receive`]: finishReceiving(kind),
        [`${kind.type}.send`]: sendWhenDue(kind),
        [`${kind.type}.close`]: finishClosing(kind),
    },
    figures: { [`${kind.item}sToReview`]: { access: kind.permission, count: countWaiting(kind) } },
});
