import { emit } from '../../platform/events.js';
import { followersOf } from './access.js';
import { requestRow } from './queries.js';
import { requestView, sharedRequestSchema } from './views.js';

/** Changes to one request take turns. */
export const lockRequest = (tx, id) => tx.lock(`requests:${id}`);

export function tellFollowers(tx, row) {
    const data = requestView(tx, null, row);
    emit(tx, { ...followersOf(row), type: 'request.updated', schema: sharedRequestSchema, data });
}

export async function saveRequest(tx, { id, status, outcome, assigneeId, waitingOnHr }) {
    await tx.db
        .updateTable('requests')
        .set({ status, outcome, assigneeId, waitingOnHr, updatedAt: tx.now() })
        .where('id', '=', id)
        .execute();
    tellFollowers(tx, await requestRow(tx, id));
}
