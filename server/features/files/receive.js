import { createReadStream } from 'node:fs';
import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { FILE_PURPOSES } from '../../../rules/files.js';
import { invalid, wrongType } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/schemas.js';
import { wrongRole } from '../sessions/index.js';
import { mayUpload } from './access.js';
import { convert } from './convert.js';
import { identify } from './kinds.js';
import { saveUpload } from './save.js';
import { spool } from './spool.js';

export const uploadFields = z.object({
    id: idField.optional(),
    purpose: z.enum(FILE_PURPOSES, {
        error: `Send "purpose" before the file, as one of ${FILE_PURPOSES.join(', ')}.`,
    }),
    name: z.string().optional(),
});

const LIMITS = { files: 1, fields: 8, fieldSize: 2048, fileSize: Infinity };

// Errors of our own disk have a `syscall`; any other comes from the body or the connection.
const brokenUpload = (error) => {
    throw error.status || error.syscall ? error : invalid('The upload did not arrive whole. Send it again.');
};

/** Streams a file to disk, checks it by its bytes, and saves it. */
const saveStream = (ctx, viewer, stream, fields) =>
    ctx.scratch.use(async (newPath) => {
        const path = newPath();
        const bytes = await spool(stream, path, fields.purpose).catch(brokenUpload);
        const type = await identify(bytes.head, fields.purpose);
        return saveUpload(ctx, viewer, await convert(ctx, { ...fields, ...bytes, ...type, path }, newPath));
    });

/** Saves a file that the server made as if the viewer had uploaded it. */
export const saveFile = (ctx, viewer, { path, ...fields }) =>
    saveStream(ctx, viewer, createReadStream(path), fields);

export async function receiveUpload(ctx, viewer, request) {
    if (!request.isMultipart()) throw wrongType('Send the file as multipart/form-data.');
    const part = await request.file({ limits: LIMITS }).catch(brokenUpload);
    if (!part) throw invalid('The upload has no file.');
    const given = Object.entries(part.fields).map(([name, field]) => [name, field.value]);
    const { id, purpose, name } = parseInput(uploadFields, Object.fromEntries(given));
    if (!mayUpload(viewer, purpose)) throw wrongRole();

    return saveStream(ctx, viewer, part.file, { id, purpose, name: name || part.filename || 'file' });
}
