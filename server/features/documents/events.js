import * as z from 'zod';
import { emit } from '../../platform/events.js';
import { sharedDocumentSchema, sharedDocumentView } from './views.js';

const removalSchema = z.object({ id: z.string() });
const filesSchema = z.object({ fileIds: z.array(z.string()) });

/** Tells an address of a document that was `created` or `updated`. */
export const tellOf = (tx, change, document, to) =>
    emit(tx, {
        companyId: document.companyId,
        to,
        type: `document.${change}`,
        schema: sharedDocumentSchema,
        data: sharedDocumentView(document),
    });

/** Has the apps of `to`, less `except`, drop their copies of a document's file. */
export const withdrawFile = (tx, { companyId, fileId }, address) =>
    emit(tx, {
        companyId,
        ...address,
        type: 'file.withdrawn',
        schema: filesSchema,
        data: { fileIds: [fileId] },
    });

/** Tells `to`, less `except`, that a document has gone. */
export function tellGone(tx, document, address) {
    const { companyId } = document;
    emit(tx, { companyId, ...address, type: 'document.removed', schema: removalSchema, data: document });
    withdrawFile(tx, document, address);
}
