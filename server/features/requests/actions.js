import { isClosed, isDecision, NEXT_STATUSES } from '../../../rules/requests.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { json } from '../../platform/database/rows.js';
import { conflict, forbidden, found } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { canSeeSubject } from '../../platform/subjects.js';
import { claimFiles } from '../../core/files/index.js';
import { followersOf, mayGiveStatus, standingOf } from './access.js';
import { assign, returnIfStranded } from './assignment.js';
import { readEntry, readRequest, requestRow, searchTitleOf, visibleRequestRow } from './queries.js';
import { lockRequest, saveRequest, tellFollowers } from './store.js';
import { addEntry, checkRoom } from './timeline.js';
import { sharedEntrySchema } from './views.js';
import { say } from './wording.js';

/** Ties uploads to a request, and gives the column that lists them and the `linked` files. */
async function attach(tx, viewer, requestId, fileIds, linked = []) {
    const claim = { purposes: ['attachment'], subjectType: 'request', subjectId: requestId };
    const files = [...(await claimFiles(tx, viewer, fileIds ?? [], claim)), ...linked];
    return json(
        files.map(({ id, name, mime, variants }) => ({ fileId: id, name, mime, size: variants.full.size })),
    );
}

async function insertRequest(tx, viewer, { fileIds, ...fields }) {
    const { id, title, subjectType, subjectId } = fields;
    if (subjectType) found(await canSeeSubject(tx, viewer, subjectType, subjectId), say.linkGone());
    await tx.db
        .insertInto('requests')
        .values({
            ...fields,
            seq: await tx.nextSeq(),
            companyId: viewer.companyId,
            employeeId: viewer.id,
            searchTitle: searchTitleOf(title),
            status: 'open',
            waitingOnHr: true,
            files: await attach(tx, viewer, id, fileIds),
            createdAt: tx.now(),
            updatedAt: tx.now(),
        })
        .execute();
    const request = await requestRow(tx, id);
    await addEntry(tx, viewer, request, { kind: 'status', status: 'open' });
    tellFollowers(tx, request);
}

export const createRequest = (ctx, viewer, body) =>
    ctx.transaction(async (tx) => {
        const once = { table: 'requests', id: body.id, owner: { employeeId: viewer.id } };
        const requestId = await createOnce(tx, once, (id) => insertRequest(tx, viewer, { ...body, id }));
        return readRequest(tx, viewer, requestId);
    });

async function lockedRequest(tx, viewer, id) {
    await lockRequest(tx, id);
    return visibleRequestRow(tx, viewer, id);
}

function checkMove(standing, { status: from }, status) {
    if (!mayGiveStatus(standing, status))
        throw forbidden(standing.works && isDecision(status) ? say.ownDecision() : say.notYourMove());
    if (!NEXT_STATUSES[from].includes(status))
        throw conflict(from === status ? say.sameStatus({ from }) : say.wrongMove({ from }));
}

async function move(tx, viewer, standing, request, { status, note }) {
    checkMove(standing, request, status);
    request.status = status;
    if (isDecision(status)) request.outcome = status;
    if (status !== 'in_progress') request.waitingOnHr = false;
    await addEntry(tx, viewer, request, { kind: 'status', status, text: note || null });
}

export const changeRequest = (ctx, viewer, id, changes) =>
    ctx.transaction(async (tx) => {
        const request = await lockedRequest(tx, viewer, id);
        const standing = await standingOf(tx, viewer, request);
        const claims = changes.claim && standing.decides && !request.assigneeId;
        const { assigneeId = claims ? viewer.id : request.assigneeId } = changes;
        const isAssigned = assigneeId !== request.assigneeId;
        if (isAssigned) await assign(tx, viewer, standing, request, assigneeId);
        if (changes.status) await move(tx, viewer, standing, request, changes);
        if (isAssigned || changes.status) await saveRequest(tx, request);
        return readRequest(tx, viewer, id);
    });

/** HR owes an answer until it has picked a request up, and then whenever the employee has had the last word. */
const waitsAfterMessage = ({ status, employeeId }, writer) =>
    status === 'open' || (writer.id === employeeId && !isClosed(status));

async function insertMessage(tx, viewer, request, { id, text, fileIds }, link) {
    await checkRoom(tx, request);
    // A finished request keeps its assignee until there is something for them to hear.
    await returnIfStranded(tx, request);
    const files = await attach(tx, viewer, request.id, fileIds, await link?.(tx));
    await addEntry(tx, viewer, request, { id, kind: 'message', text: text || null, files });
    const data = await readEntry(tx, viewer, id);
    emit(tx, { ...followersOf(request), type: 'request.message', schema: sharedEntrySchema, data });
    await saveRequest(tx, { ...request, waitingOnHr: waitsAfterMessage(request, viewer) });
}

/** `link(tx)` may add rows of `files` that stay with their own subject, and under its access rule. */
export const sendMessage = (ctx, viewer, requestId, body, link) =>
    ctx.transaction(async (tx) => {
        const request = await lockedRequest(tx, viewer, requestId);
        const once = {
            table: 'requestEvents',
            id: body.id,
            owner: { requestId, authorId: viewer.id, kind: 'message' },
        };
        const messageId = await createOnce(tx, once, (id) =>
            insertMessage(tx, viewer, request, { ...body, id }, link),
        );
        return readEntry(tx, viewer, messageId);
    });
