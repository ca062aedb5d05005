import { createReadStream } from 'node:fs';
import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { FILE_PURPOSES, MOST_FILES_A_CALL } from '../../../rules/files.js';
import { Refusal, invalid, tooLarge, wrongType } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/schemas.js';
import { wrongRole } from '../sessions/index.js';
import { mayUpload } from './access.js';
import { convert } from './convert.js';
import { identify } from './kinds.js';
import { saveUploads } from './save.js';
import { spool } from './spool.js';

export const uploadFields = z.object({
    id: idField.optional(),
    purpose: z.enum(FILE_PURPOSES, {
        error: `Send "purpose" before the file, as one of ${FILE_PURPOSES.join(', ')}.`,
    }),
    name: z.string().optional(),
});

const limitsFor = (files) => ({ files, fields: 8 * files, fieldSize: 2048, fileSize: Infinity });

// Errors of our own disk have a `syscall`; any other comes from the body or the connection.
const brokenUpload = (error) => {
    throw error.status || error.syscall ? error : invalid('The upload did not arrive whole. Send it again.');
};

const noFile = () => invalid('The upload has no file.');

const receive = async (stream, fields, newPath) =>
    Object.assign(await spool(stream, newPath, fields.purpose).catch(brokenUpload), fields);

/** Checks a received file by its bytes. Resolves to it as it is to be stored. */
const check = async (ctx, upload, newPath) =>
    convert(ctx, Object.assign(upload, await identify(upload.head, upload.purpose)), newPath);

const saveStream = (ctx, viewer, stream, fields) =>
    ctx.scratch.use(async (newPath) => {
        const file = await check(ctx, await receive(stream, fields, newPath), newPath);
        return (await saveUploads(ctx, viewer, [file]))[0];
    });

/** Saves a file that the server made as if the viewer had uploaded it. */
export const saveFile = (ctx, viewer, { path, ...fields }) =>
    saveStream(ctx, viewer, createReadStream(path), fields);

function checkIsForm(request) {
    if (!request.isMultipart()) throw wrongType('Send the file as multipart/form-data.');
}

/** What the fields that came before a file say of it. */
function fieldsOf(viewer, file, parts) {
    const given = Object.fromEntries(parts.map(({ fieldname, value }) => [fieldname, value]));
    const { id, purpose, name } = parseInput(uploadFields, given);
    if (!mayUpload(viewer, purpose)) throw wrongRole();
    return { id, purpose, name: name || file.filename || 'file' };
}

export async function receiveUpload(ctx, viewer, request) {
    checkIsForm(request);
    const part = await request.file({ limits: limitsFor(1) }).catch(brokenUpload);
    if (!part) throw noFile();
    return saveStream(ctx, viewer, part.file, fieldsOf(viewer, part, Object.values(part.fields)));
}

async function receiveAll(viewer, request, newPath) {
    const [uploads, fields] = [[], []];
    for await (const part of request.parts({ limits: limitsFor(MOST_FILES_A_CALL + 1) })) {
        if (!part.file) fields.push(part);
        else if (uploads.length === MOST_FILES_A_CALL)
            throw tooLarge(`Send at most ${MOST_FILES_A_CALL} files in one call.`);
        else uploads.push(await receive(part.file, fieldsOf(viewer, part, fields.splice(0)), newPath));
    }
    if (uploads.length === 0) throw noFile();
    return uploads;
}

const isRefusal = (outcome) => outcome instanceof Refusal;
const asOutcome = (error) => (isRefusal(error) ? error : Promise.reject(error));

/** Saves several uploads with one commit. Resolves to each one's row, or to the Refusal of its bytes, in order. */
export function receiveUploads(ctx, viewer, request) {
    checkIsForm(request);
    return ctx.scratch.use(async (newPath) => {
        const outcomes = [];
        for (const upload of await receiveAll(viewer, request, newPath).catch(brokenUpload))
            outcomes.push(await check(ctx, upload, newPath).catch(asOutcome));
        const sound = outcomes.filter((outcome) => !isRefusal(outcome));
        const rows = await saveUploads(ctx, viewer, sound);
        return outcomes.map((outcome) => (isRefusal(outcome) ? outcome : rows.shift()));
    });
}
