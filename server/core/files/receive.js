import { createReadStream } from 'node:fs';
import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { MAX_UPLOAD_BYTES, MOST_FILES_A_CALL } from '../../../rules/files.js';
import { asFault } from '../../../rules/wording.js';
import { Refusal, invalid, tooLarge, wrongType } from '../../platform/errors.js';
import { parseInput } from '../../platform/http/schemas.js';
import { unknownField } from '../../platform/http/unknownFields.js';
import { viewerOfSession, wrongRole } from '../sessions/index.js';
import { mayUpload } from './access.js';
import { convert } from './convert.js';
import { identify } from './kinds.js';
import { checkQuota } from './quota.js';
import { saveUploads } from './save.js';
import { spool } from './spool.js';
import { say } from './wording.js';

const FILE_PURPOSES = Object.keys(MAX_UPLOAD_BYTES);

export const uploadFields = z.object({
    id: idField.optional(),
    purpose: z.enum(FILE_PURPOSES, {
        error: asFault(say.noPurpose({ purposes: FILE_PURPOSES.join(', ') })),
    }),
    name: z.string().optional(),
});

const limitsFor = (files) => ({ files, fields: 8 * files, fieldSize: 2048, fileSize: Infinity });

// Errors of our own disk have a `syscall`; any other comes from the body or the connection.
const brokenUpload = (error) => {
    throw error.status || error.syscall ? error : invalid(say.cutOff());
};

const receive = async (ctx, stream, fields, newPath) =>
    Object.assign(await spool(ctx, stream, newPath, fields.purpose).catch(brokenUpload), fields);

/** Checks a received file by its bytes. Resolves to it as it is to be stored. */
const check = async (ctx, upload, newPath) =>
    convert(ctx, Object.assign(upload, await identify(upload.head, upload.purpose)), newPath);

/** An upload can take minutes, in which its sender may lose access, or fill their quota with others. */
const senderCheck = (viewer) => async (tx, rows) => {
    const sender = await viewerOfSession(tx, viewer.sessionId);
    if (!rows.every(({ purpose }) => mayUpload(sender, purpose))) throw wrongRole();
    if (rows.some(({ quotaBytes }) => quotaBytes)) await checkQuota(tx, sender);
};

const saveOne = (ctx, viewer, arrive, lastCheck) =>
    ctx.scratch.use(async (newPath) => {
        const file = await check(ctx, await arrive(newPath), newPath);
        return (await saveUploads(ctx, viewer, [file], lastCheck))[0];
    });

/** Saves a file that the server made as if the viewer had uploaded it. */
export const saveFile = (ctx, viewer, { path, ...fields }) =>
    saveOne(ctx, viewer, (newPath) => receive(ctx, createReadStream(path), fields, newPath));

/** What the fields that came before a file say of it. */
function fieldsOf(viewer, file, parts) {
    const given = Object.fromEntries(parts.map(({ fieldname, value }) => [fieldname, value]));
    const { id, purpose, name } = parseInput(uploadFields, given);
    if (!mayUpload(viewer, purpose)) throw wrongRole();
    return { id, purpose, name: name || file.filename || 'file' };
}

const isKnown = ({ file, fieldname }) =>
    fieldname === 'file' || (!file && Object.hasOwn(uploadFields.shape, fieldname));

async function receiveParts(ctx, viewer, request, most, newPath) {
    if (!request.isMultipart()) throw wrongType(say.notForm());
    const [uploads, fields] = [[], []];
    for await (const part of request.parts({ limits: limitsFor(most + 1) })) {
        if (!isKnown(part)) throw unknownField(part.fieldname);
        if (!part.file) fields.push(part);
        else if (uploads.length === most) throw tooLarge(say.tooMany({ most }));
        else uploads.push(await receive(ctx, part.file, fieldsOf(viewer, part, fields.splice(0)), newPath));
    }
    if (uploads.length === 0) throw invalid(say.noFile());
    if (fields.length > 0) throw invalid(say.lateField({ field: fields[0].fieldname }));
    return uploads;
}

const receiveAll = (...call) => receiveParts(...call).catch(brokenUpload);

export const receiveUpload = (ctx, viewer, request) =>
    saveOne(
        ctx,
        viewer,
        async (newPath) => (await receiveAll(ctx, viewer, request, 1, newPath))[0],
        senderCheck(viewer),
    );

const isRefusal = (outcome) => outcome instanceof Refusal;
const asOutcome = (error) => (isRefusal(error) ? error : Promise.reject(error));

/** Saves several uploads with one commit. Resolves to each one's row, or to the Refusal of its bytes, in order. */
export function receiveUploads(ctx, viewer, request) {
    return ctx.scratch.use(async (newPath) => {
        const outcomes = [];
        for (const upload of await receiveAll(ctx, viewer, request, MOST_FILES_A_CALL, newPath))
            outcomes.push(await check(ctx, upload, newPath).catch(asOutcome));
        const sound = outcomes.filter((outcome) => !isRefusal(outcome));
        const rows = await saveUploads(ctx, viewer, sound, senderCheck(viewer));
        return outcomes.map((outcome) => (isRefusal(outcome) ? outcome : rows.shift()));
    });
}
