import * as z from 'zod';
import { confirmedVersion } from '../../core/confirmations/index.js';
import { found } from '../../platform/errors.js';
import { postRow, translationsSchema, wordsOf, wordsSchema } from '../feed/index.js';
import { say } from './wording.js';

const fileSchema = z.object({ fileId: z.string().nullable(), kind: z.string(), name: z.string().nullable() });

export const confirmedVersionSchema = z.object({
    version: z.int(),
    ...wordsSchema.shape,
    ...translationsSchema.shape,
    media: z.array(fileSchema),
    attachments: z.array(fileSchema),
});

// The record knows only the hash of a file that was gone before the record began.
function fileView({ fileId = null, name = null, mime = '' }) {
    const kind = ['image', 'video'].find((one) => mime.startsWith(one)) ?? 'pdf';
    return { fileId, kind, name: kind === 'pdf' ? name : null };
}

export async function readConfirmedVersion(ctx, viewer, postId) {
    await postRow(ctx, viewer, postId);
    const earlier = found(await confirmedVersion(ctx, viewer, postId), say.versionGone());
    const files = earlier.files.map(fileView);
    return {
        ...earlier,
        ...wordsOf({ ...earlier, text: earlier.text ?? '' }),
        media: files.filter(({ kind }) => kind !== 'pdf'),
        attachments: files.filter(({ kind }) => kind === 'pdf'),
    };
}
