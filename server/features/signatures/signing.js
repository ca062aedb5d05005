import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { lookUp } from '../../../rules/wording.js';
import { json } from '../../platform/database/rows.js';
import { conflict, forbidden, invalid } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { audit } from '../../core/audit/index.js';
import {
    appendLine,
    confirm,
    lockConfirmable,
    lockRecord,
    tellManagers,
    trackedSubject,
} from '../../core/confirmations/index.js';
import { moveFile } from '../../core/files/index.js';
import { notifyEach } from '../../core/notices/index.js';
import { newCodeSince } from '../../core/people/index.js';
import { checkPassword } from '../accounts/index.js';
import { readDocument } from '../documents/index.js';
import { storeSealed } from './evidence.js';
import { answerById, ownAnswer, titleAsAnswered } from './queries.js';
import { signatureView } from './views.js';
import { say } from './wording.js';

/** The document, if the viewer is asked to sign this very version of it. */
async function askedDocument(ctx, viewer, id, version) {
    const document = await readDocument(ctx, viewer, id);
    if (!document.requiresSignature || document.recalledAt) throw invalid(say.notAsked());
    if (!document.isAddressed) throw forbidden(say.notYours());
    if (version !== document.version) throw conflict(say.outdated(), 'version_outdated');
    return document;
}

/** Holds a document against changes, and makes sure that it still asks for what it did. Resolves to its tracked subject. */
async function lockAsked(tx, viewer, { id, version }) {
    const subject = await lockConfirmable(tx, viewer, { subjectType: 'document', subjectId: id, version });
    await askedDocument(tx, viewer, id, version);
    if ((await ownAnswer(tx, viewer, id, version))?.kind === 'signed')
        throw conflict(say.hasSigned(), 'signed');
    return subject;
}

/** What every mark on this version for this holder shares. */
const placeOf = ({ companyId, documentId, version, originalFileId, employeeId, askedAt }) => ({
    ...{ companyId, documentId, version, originalFileId, employeeId, askedAt },
});

async function ownPlace(ctx, viewer, { id: documentId, version, fileId: originalFileId }) {
    const { companyId, askedAt } = await trackedSubject(ctx, documentId);
    return { companyId, documentId, version, originalFileId, employeeId: viewer.id, askedAt };
}

/** A mark that the viewer makes now, having proved who they are. */
async function newMark(ctx, viewer, kind, place, { name = null, drawing = null, password }) {
    await checkPassword(ctx, viewer, password);
    const newCodeAt = await newCodeSince(ctx, viewer.id, place.askedAt);
    return {
        ...place,
        id: randomUUID(),
        kind,
        authorId: viewer.id,
        name,
        drawing,
        newCodeAt,
        createdAt: ctx.now(),
    };
}

/** Saves a mark, with its sealed `file` if it has one. It takes the place of a refusal. */
async function saveMark(tx, { drawing, ...mark }, file) {
    const { companyId, documentId, employeeId, version } = mark;
    await tx.db
        .deleteFrom('signatures')
        .where((eb) => eb.and({ documentId, employeeId, version, kind: 'declined' }))
        .execute();
    const row = {
        ...mark,
        seq: await tx.nextSeq(),
        drawing: drawing ? json(drawing) : null,
        signedFileId: file?.id,
    };
    await tx.db.insertInto('signatures').values(row).execute();
    if (file) await moveFile(tx, file.id, { subjectType: 'signature', subjectId: mark.id });
    const event = { type: 'signature.updated', schema: z.object({ documentId: z.string() }), data: mark };
    emit(tx, { companyId, to: { employeeIds: [employeeId] }, ...event });
}

const tell = (tx, { companyId, documentId }, employeeId, title) =>
    notifyEach(tx, [
        {
            ...{ companyId, employeeId, title },
            ...{ kind: 'document', subjectType: 'document', subjectId: documentId },
            body: lookUp('document', documentId),
        },
    ]);

/** Signing a version again changes nothing, and answers with the signature that stands. */
export async function signDocument(ctx, viewer, id, { version, ...given }) {
    const document = await askedDocument(ctx, viewer, id, version);
    const mark = await newMark(ctx, viewer, 'signed', await ownPlace(ctx, viewer, document), given);
    async function keep(tx, file) {
        const subject = await lockAsked(tx, viewer, document);
        await confirm(tx, viewer, subject, { version, kind: 'signed', details: { sealed: file.sha256 } });
        await saveMark(tx, mark, file);
    }
    if ((await ownAnswer(ctx, viewer, id, version))?.kind !== 'signed')
        await storeSealed(ctx, viewer, { title: document.title, marks: [mark] }, keep).catch((error) => {
            if (error.code !== 'signed') throw error;
        });
    return signatureView(ctx, viewer, await ownAnswer(ctx, viewer, id, version));
}

/** Declining again only rewords the reason. The person can still sign. */
export const declineDocument = (ctx, viewer, id, { version, reason }) =>
    ctx.transaction(async (tx) => {
        const subject = await lockAsked(tx, viewer, { id, version });
        const place = await ownPlace(tx, viewer, await readDocument(tx, viewer, id));
        const before = await ownAnswer(tx, viewer, id, version);
        const { id: markId = randomUUID(), createdAt = tx.now() } = before ?? {};
        await saveMark(tx, {
            ...place,
            id: markId,
            kind: 'declined',
            authorId: viewer.id,
            reason,
            createdAt,
        });
        if (!before) await appendLine(tx, subject, { version, kind: 'declined', employeeId: viewer.id });
        if (!before && subject.authorId !== viewer.id)
            await tell(
                tx,
                place,
                subject.authorId,
                say.declinedNotice({ name: lookUp('person', viewer.id) }),
            );
        await tellManagers(tx, await trackedSubject(tx, id));
        return signatureView(tx, viewer, await ownAnswer(tx, viewer, id, version));
    });

async function countersignable(ctx, viewer, id) {
    const answer = await answerById(ctx, viewer, id);
    if (!answer.isManaged) throw forbidden(say.notManager());
    if (answer.employeeId === viewer.id) throw forbidden(say.isOwn());
    if (answer.kind !== 'signed') throw conflict(say.isDeclined());
    if (answer.countersignedAt) throw conflict(say.isCountersigned());
    return answer;
}

/** Seals the original anew with both marks: a page added to the holder's copy would break its seal. That copy stays. */
export async function countersign(ctx, viewer, id, given) {
    const answer = await countersignable(ctx, viewer, id);
    const { documentId, version, employeeId } = answer;
    const mark = await newMark(ctx, viewer, 'countersigned', placeOf(answer), given);
    const title = await titleAsAnswered(ctx, answer);
    await storeSealed(ctx, viewer, { title, marks: [answer, mark] }, async (tx, file) => {
        await lockRecord(tx, viewer);
        await countersignable(tx, viewer, id);
        const subject = await trackedSubject(tx, documentId);
        const details = { signerId: employeeId, sealed: file.sha256 };
        await appendLine(tx, subject, { version, kind: 'countersigned', employeeId: viewer.id, details });
        await saveMark(tx, mark, file);
        const summary = say.countersigned({
            title: lookUp('document', documentId),
            name: lookUp('person', employeeId),
        });
        await audit(tx, viewer, { action: 'document.countersigned', subjectId: documentId, summary });
        await tell(tx, mark, employeeId, say.countersignedNotice());
        await tellManagers(tx, subject);
    });
    return signatureView(ctx, viewer, await answerById(ctx, viewer, id));
}
