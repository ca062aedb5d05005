import { leadsTo, mayGiveStatus, statusLabel } from '../../../rules/requests.js';
import { isStaff } from '../../../rules/roles.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { hasAny, json } from '../../platform/database/rows.js';
import { conflict, forbidden, found, invalid } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { canSeeSubject } from '../../platform/subjects.js';
import { claimFiles } from '../../core/files/index.js';
import { peopleAmong } from '../../core/people/index.js';
import { followersOf } from './access.js';
import { readEntry, readRequest, requestById } from './queries.js';
import { addEntry } from './timeline.js';
import { sharedEntrySchema, sharedRequestSchema } from './views.js';

async function tellFollowers(tx, viewer, id) {
    const data = await requestById(tx, viewer, id);
    emit(tx, { ...followersOf(data), type: 'request.updated', schema: sharedRequestSchema, data });
}

async function insertRequest(tx, viewer, { fileIds, ...fields }) {
    const { id, subjectType, subjectId } = fields;
    if (subjectType) found(await canSeeSubject(tx, viewer, subjectType, subjectId), 'linked item');
    const claim = { purposes: ['attachment'], subjectType: 'request', subjectId: id };
    const files = (await claimFiles(tx, viewer, fileIds ?? [], claim)).map((file) => ({
        fileId: file.id,
        name: file.name,
        mime: file.mime,
        size: file.variants.full.size,
    }));
    const request = {
        ...fields,
        seq: await tx.nextSeq(),
        companyId: viewer.companyId,
        employeeId: viewer.id,
        status: 'open',
        files: json(files),
        createdAt: tx.now(),
        updatedAt: tx.now(),
    };
    await tx.db.insertInto('requests').values(request).execute();
    await addEntry(tx, viewer, request, { kind: 'status', status: 'open' });
    await tellFollowers(tx, viewer, id);
}

export const createRequest = (ctx, viewer, body) =>
    ctx.transaction(async (tx) => {
        const once = { table: 'requests', id: body.id, owner: { employeeId: viewer.id } };
        const requestId = await createOnce(tx, once, (id) => insertRequest(tx, viewer, { ...body, id }));
        return readRequest(tx, viewer, requestId);
    });

async function lockedRequest(tx, viewer, id) {
    await tx.lock(`requests:${id}`);
    return requestById(tx, viewer, id);
}

async function saveRequest(tx, viewer, { id, status, assigneeId }) {
    await tx.db
        .updateTable('requests')
        .set({ status, assigneeId, updatedAt: tx.now() })
        .where('id', '=', id)
        .execute();
    await tellFollowers(tx, viewer, id);
}

function checkMove(viewer, request, status) {
    if (!mayGiveStatus(viewer, request, status))
        throw forbidden('HR decides on a request, and only its author can cancel it.');
    if (leadsTo(request.status, status)) return;
    const [from, to] = [request.status, status].map((each) => statusLabel(each).toLowerCase());
    throw conflict(
        from === to
            ? `This request is already ${to}.`
            : `This request is ${from}, so it cannot be marked ${to}.`,
    );
}

async function checkAssignee(tx, viewer, assigneeId) {
    if (!isStaff(viewer)) throw forbidden('Only HR can assign a request.');
    const staff = peopleAmong(tx, viewer.companyId, { staff: true });
    if (assigneeId && !(await hasAny(staff.where('employees.id', '=', assigneeId))))
        throw invalid('A request can only be assigned to someone in HR.');
}

export const changeRequest = (ctx, viewer, id, { status, note, assigneeId }) =>
    ctx.transaction(async (tx) => {
        const request = await lockedRequest(tx, viewer, id);
        const isAssigned = assigneeId !== undefined && assigneeId !== request.assigneeId;
        if (isAssigned) {
            await checkAssignee(tx, viewer, assigneeId);
            request.assigneeId = assigneeId;
            await addEntry(tx, viewer, request, { kind: 'assignment', assigneeId });
        }
        if (status) {
            checkMove(viewer, request, status);
            request.status = status;
            await addEntry(tx, viewer, request, { kind: 'status', status, text: note || null });
        }
        if (isAssigned || status) await saveRequest(tx, viewer, request);
        return readRequest(tx, viewer, id);
    });

export const sendMessage = (ctx, viewer, requestId, { id, text }) =>
    ctx.transaction(async (tx) => {
        const request = await lockedRequest(tx, viewer, requestId);
        const owner = { requestId, authorId: viewer.id, kind: 'message' };
        const messageId = await createOnce(tx, { table: 'requestEvents', id, owner }, async (newId) => {
            await addEntry(tx, viewer, request, { id: newId, kind: 'message', text });
            const data = await readEntry(tx, viewer, newId);
            emit(tx, { ...followersOf(request), type: 'request.message', schema: sharedEntrySchema, data });
            await saveRequest(tx, viewer, request);
        });
        return readEntry(tx, viewer, messageId);
    });
