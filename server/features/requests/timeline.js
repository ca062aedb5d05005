import { randomUUID } from 'node:crypto';
import { statusLabel } from '../../../rules/requests.js';
import { excerpt } from '../../../rules/text.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { notify, notifyEach } from '../../core/notices/index.js';

const MOST_ENTRIES = 1000;

const HEADLINES = {
    status: ({ status }) => statusLabel(status),
    assignment: () => 'Assigned to you',
    message: () => 'New message',
};

/** The employee hears what HR does, and whoever has the request hears from the employee. */
function hearerOf(request, { kind, authorId }) {
    const isForHr = kind === 'assignment' || authorId === request.employeeId;
    return isForHr ? request.assigneeId : request.employeeId;
}

async function notifyOf(tx, request, entry) {
    const notice = {
        companyId: request.companyId,
        kind: 'request',
        subjectType: 'request',
        subjectId: request.id,
        title: `${HEADLINES[entry.kind](entry)}: ${request.title}`,
        body: excerpt(entry.text ?? ''),
    };
    const employeeId = hearerOf(request, entry);
    if (employeeId && employeeId !== entry.authorId) await notifyEach(tx, [{ ...notice, employeeId }]);
    if (!employeeId && entry.kind === 'message')
        await notify(tx, { ...notice, to: { staff: true }, exceptId: entry.authorId });
}

/** Adds a line to a request's timeline and notifies whom it concerns. `request` is as the line leaves it. */
export async function addEntry(tx, viewer, request, fields) {
    const earlier = tx.db.selectFrom('requestEvents').where('requestId', '=', request.id);
    // A status can always be given, so that a full request can still be closed.
    if (fields.kind !== 'status' && (await countOf(earlier)) >= MOST_ENTRIES)
        throw conflict('This thread is full. Carry on in a new request.');
    const entry = {
        id: randomUUID(),
        seq: await tx.nextSeq(),
        requestId: request.id,
        authorId: viewer.id,
        createdAt: tx.now(),
        ...fields,
    };
    await tx.db.insertInto('requestEvents').values(entry).execute();
    await notifyOf(tx, request, entry);
}
