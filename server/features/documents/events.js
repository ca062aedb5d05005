import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { notify, rewordNotices } from '../../core/notices/index.js';
import { holdersOf, readersOf } from './access.js';
import { sharedDocumentSchema, sharedDocumentView } from './views.js';

const removalSchema = z.object({ id: z.string() });
const filesSchema = z.object({ fileIds: z.array(z.string()) });

export const tellReaders = (tx, type, document) =>
    emit(tx, {
        companyId: document.companyId,
        to: readersOf(document),
        type,
        schema: sharedDocumentSchema,
        data: sharedDocumentView(document),
    });

/** Has apps drop their copies of these files. `except` names those who may keep them. */
export const withdrawFiles = (tx, document, fileIds, except) =>
    emit(tx, {
        companyId: document.companyId,
        to: readersOf(document),
        except,
        type: 'file.withdrawn',
        schema: filesSchema,
        data: { fileIds },
    });

/** Tells those who could see a document, less `except`, that it has gone. */
export function tellGone(tx, document, except) {
    const address = { companyId: document.companyId, to: readersOf(document), except };
    emit(tx, { ...address, type: 'document.removed', schema: removalSchema, data: document });
    withdrawFiles(tx, document, [document.fileId], except);
}

/** Sends a notice about a document, to those who hold it unless `to` says otherwise. */
export const notifyOf = (
    tx,
    document,
    { title, body = document.title, to = holdersOf(document), exceptId },
) =>
    notify(tx, {
        companyId: document.companyId,
        to,
        exceptId,
        kind: 'document',
        subjectType: 'document',
        subjectId: document.id,
        title,
        body,
    });

/** A title may have been changed because it said too much, so no notice keeps it. Each one's body starts with it. */
export const retitleNotices = (tx, document, before) =>
    rewordNotices(
        tx,
        { companyId: document.companyId, subjectId: document.id, kind: 'document', to: readersOf(document) },
        ({ body }) => ({ body: document.title + body.slice(before.title.length) }),
    );
