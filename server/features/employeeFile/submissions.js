import { randomUUID } from 'node:crypto';
import { submissionSchemaFor } from '../../../rules/collecting.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { countOf, hasAny } from '../../platform/database/rows.js';
import { forbidden, found, invalid } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/schemas.js';
import { claimFiles, deleteFiles, deleteFilesOf, moveFile, ownUpload } from '../../core/files/index.js';
import { markRead, notify, withdrawNotices } from '../../core/notices/index.js';
import { colleagueOf, personById, withColleague } from '../../core/people/index.js';
import { ownerInScope } from '../../core/permissions/index.js';
import { checkersOf, mayDecide, submissionVisibleTo } from './access.js';
import { lockRequest, visibleRequest } from './asking.js';
import { bindAsPdf } from './binding.js';
import { tellChanged } from './events.js';
import { todayOf } from './standings.js';
import { namesOf, say } from './wording.js';

const employeeOf = colleagueOf('employee');
const subjectOf = (id) => ({ subjectType: 'documentSubmission', subjectId: id });

export async function readSubmission(ctx, viewer, id) {
    const row = found(
        await ctx.db
            .selectFrom('documentSubmissions')
            .innerJoin('documentRequests', 'documentRequests.id', 'requestId')
            .selectAll('documentSubmissions')
            .select(['title', 'category'])
            .$call(withColleague('documentSubmissions.employeeId', 'employee'))
            .where(submissionVisibleTo(ctx, viewer))
            .where('documentSubmissions.id', '=', id)
            .executeTakeFirst(),
        say.submissionGone(),
    );
    const sender = await personById(ctx, viewer, row.employeeId);
    const decide = row.status === 'waiting' && (await mayDecide(ctx, viewer, sender));
    return { ...row, sender, employee: employeeOf(ctx, viewer, row), can: { decide } };
}

export const countWaiting = (ctx, viewer) =>
    countOf(
        ctx.db
            .selectFrom('documentSubmissions')
            .where((eb) => eb.and({ companyId: viewer.companyId, status: 'waiting' }))
            .where(ownerInScope(viewer, 'documents', 'documentSubmissions.employeeId')),
    );

async function askedRequest(ctx, viewer, id) {
    const request = await visibleRequest(ctx, viewer, id);
    if (!request.isAsked) throw forbidden(say.notAsked());
    return request;
}

/** A new submission takes the place of one that is waiting or was returned. */
async function replaceOpen(tx, viewer, owner) {
    const replaced = await tx.db
        .updateTable('documentSubmissions')
        .set({ status: 'replaced', slot: null, fileId: null, reason: null })
        .where((eb) => eb.and({ ...owner, slot: 'open' }))
        .returning('id')
        .executeTakeFirst();
    if (!replaced) return;
    await deleteFilesOf(tx, 'documentSubmission', replaced.id);
    await withdrawNotices(tx, viewer.companyId, [replaced.id]);
}

async function insertSubmission(tx, viewer, owner, { id, fileId, fileIds, expiresOn }) {
    const { companyId } = viewer;
    await askedRequest(tx, viewer, owner.requestId);
    await claimFiles(tx, viewer, fileIds, { purposes: ['attachment'], ...subjectOf(id) });
    await deleteFiles(tx, fileIds);
    await moveFile(tx, fileId, subjectOf(id));
    await replaceOpen(tx, viewer, owner);
    await tx.db
        .insertInto('documentSubmissions')
        .values({
            ...{ id, companyId, ...owner, fileId, expiresOn },
            status: 'waiting',
            slot: 'open',
            createdAt: tx.now(),
        })
        .execute();
    await markRead(tx, viewer, { subjectIds: [owner.requestId] });
    const to = checkersOf(viewer);
    await notify(tx, {
        ...{ companyId, to, ...subjectOf(id) },
        kind: 'document',
        title: say.sentNotice(),
        body: say.titleAndOwner(namesOf(owner.requestId, viewer.id)),
        exceptId: viewer.id,
    });
    tellChanged(tx, viewer, { ...to, employeeIds: [viewer.id] });
}

/** The uploads become one PDF, and are then deleted. */
export async function submit(ctx, viewer, requestId, { id = randomUUID(), ...body }) {
    const owner = { requestId, employeeId: viewer.id };
    const earlier = ctx.db.selectFrom('documentSubmissions').where((eb) => eb.and({ id, ...owner }));
    if (await hasAny(earlier)) return readSubmission(ctx, viewer, id);

    const request = await askedRequest(ctx, viewer, requestId);
    const { fileIds, expiresOn } = parseInput(submissionSchemaFor(request), body);
    if (expiresOn && expiresOn < (await todayOf(ctx, viewer))) throw invalid(say.hasExpired());
    const files = await Promise.all(fileIds.map((one) => ownUpload(ctx, viewer, one, ['attachment'])));
    await bindAsPdf(ctx, viewer, { title: request.title, files }, async (tx, fileId) => {
        await lockRequest(tx, requestId);
        await createOnce(tx, { table: 'documentSubmissions', id, owner }, () =>
            insertSubmission(tx, viewer, owner, { id, fileId, fileIds, expiresOn }),
        );
    });
    return readSubmission(ctx, viewer, id);
}
