import { REQUEST_STATUSES, isClosed } from '../../../rules/requests.js';
import { lookUp } from '../../../rules/wording.js';
import { inChunks } from '../../platform/database/rows.js';
import { forbidden, invalid } from '../../platform/errors.js';
import { deciderIdsOf } from './access.js';
import { requestRow } from './queries.js';
import { lockRequest, saveRequest } from './store.js';
import { addEntry, checkRoom, tellHr } from './timeline.js';
import { say } from './wording.js';

const UNFINISHED_STATUSES = REQUEST_STATUSES.filter((status) => !isClosed(status));

export async function assign(tx, viewer, standing, request, assigneeId) {
    if (!standing.works) throw forbidden(say.notYoursToAssign());
    if (assigneeId && !(await deciderIdsOf(tx, request)).includes(assigneeId))
        throw invalid(say.wrongAssignee());
    await checkRoom(tx, request);
    request.assigneeId = assigneeId;
    await addEntry(tx, viewer, request, { kind: 'assignment', assigneeId });
}

/** Takes a locked request from an assignee who can no longer work on it, and tells those who can. */
export async function returnIfStranded(tx, request) {
    const { id, assigneeId, employeeId } = request;
    if (!assigneeId || (await deciderIdsOf(tx, request)).includes(assigneeId)) return;
    Object.assign(request, { assigneeId: null, waitingOnHr: !isClosed(request.status) });
    await addEntry(tx, { id: assigneeId }, request, { kind: 'assignment', assigneeId: null });
    await saveRequest(tx, request);
    if (isClosed(request.status)) return;
    const title = say.returned({ title: lookUp('request', id) });
    await tellHr(
        tx,
        request,
        { title, body: say.returnedWhy({ name: lookUp('person', assigneeId) }) },
        employeeId,
    );
}

/** The same for each unfinished request that one of these people wrote or has. */
export async function returnStranded(ctx, { companyId, employeeIds }) {
    for (const ids of inChunks(employeeIds)) {
        const held = await ctx.db
            .selectFrom('requests')
            .select('id')
            .where('companyId', '=', companyId)
            .where('status', 'in', UNFINISHED_STATUSES)
            .where('assigneeId', 'is not', null)
            .where((eb) => eb('assigneeId', 'in', ids).or('employeeId', 'in', ids))
            .execute();
        for (const { id } of held) {
            await ctx.transaction(async (tx) => {
                await lockRequest(tx, id);
                await returnIfStranded(tx, await requestRow(tx, id));
            });
        }
    }
}
