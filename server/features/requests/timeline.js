import { randomUUID } from 'node:crypto';
import { excerpt } from '../../../rules/text.js';
import { lookUp } from '../../../rules/wording.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { notify, notifyEach } from '../../core/notices/index.js';
import { holdersOver } from './access.js';
import { say } from './wording.js';

const MOST_ENTRIES = 1000;

export async function excerptsOf(ctx, ids) {
    const entries = await ctx.db
        .selectFrom('requestEvents')
        .select(['id', 'text'])
        .where('id', 'in', ids)
        .execute();
    return entries.map(({ id, text }) => ({ id, name: excerpt(text) }));
}

const noticeOn = ({ companyId, id }, words) => ({
    companyId,
    kind: 'request',
    subjectType: 'request',
    subjectId: id,
    ...words,
});

/** Notifies everyone who can work on a request. */
export const tellHr = (tx, request, words, exceptId) =>
    notify(tx, { ...noticeOn(request, words), to: holdersOver(request), exceptId });

function headlineOf({ id, employeeId, outcome }, { kind, status }) {
    const title = lookUp('request', id);
    if (kind === 'message') return say.message({ title });
    if (kind === 'assignment') return say.assigned({ title });
    if (status === 'open') return say.sent({ title, name: lookUp('person', employeeId) });
    return status === 'done' ? say.done({ title, outcome }) : say.moved({ title, status });
}

/** The employee hears what HR does. Whoever has the request hears from the employee, or all of HR if no one has. */
async function notifyOf(tx, request, entry) {
    const { id, kind, status, text, authorId } = entry;
    const words = { title: headlineOf(request, entry), ...(text && { body: lookUp('requestEntry', id) }) };
    const isForHr = kind === 'assignment' || authorId === request.employeeId;
    const employeeId = isForHr ? request.assigneeId : request.employeeId;
    if (employeeId && employeeId !== authorId)
        await notifyEach(tx, [{ ...noticeOn(request, words), employeeId }]);
    if (!employeeId && (kind === 'message' || status === 'open')) await tellHr(tx, request, words, authorId);
}

/** Messages and assignments stop at a limit. A status can always be given, so that a full request can be closed. */
export async function checkRoom(tx, request) {
    const entries = tx.db.selectFrom('requestEvents').where('requestId', '=', request.id);
    if ((await countOf(entries)) >= MOST_ENTRIES) throw conflict(say.threadFull());
}

/** Adds a line to a request's timeline and notifies whom it concerns. `request` is as the line leaves it. */
export async function addEntry(tx, author, request, fields) {
    const entry = {
        id: randomUUID(),
        seq: await tx.nextSeq(),
        requestId: request.id,
        authorId: author.id,
        createdAt: tx.now(),
        ...fields,
    };
    await tx.db.insertInto('requestEvents').values(entry).execute();
    await notifyOf(tx, request, entry);
}
