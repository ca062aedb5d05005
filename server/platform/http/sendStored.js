import { create as contentDisposition } from 'content-disposition';
import parseRange from 'range-parser';
import { Refusal } from '../errors.js';
import { say } from './wording.js';

/** Headers for a private file that must never run as a page on our origin. */
export const fileHeaders = ({ name, mime, inline = false }) => ({
    'content-type': mime,
    'content-disposition': contentDisposition(name, { type: inline ? 'inline' : 'attachment' }),
    'content-security-policy': "default-src 'none'; sandbox",
});

/** Prepares the reply for a stored file, answering `Range`, and returns its stream. */
export async function sendStored(ctx, { request, reply }, { key, size, ...file }) {
    const ranges = request.headers.range ? parseRange(size, request.headers.range, { combine: true }) : null;
    if (ranges === -1) {
        reply.header('content-range', `bytes */${size}`);
        throw new Refusal(416, say.badRange(), 'invalid');
    }
    const range = ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
    const stream = await ctx.store.read(key, range);
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
    reply.headers({
        ...fileHeaders(file),
        'accept-ranges': 'bytes',
        'content-length': range ? range.end - range.start + 1 : size,
    });
    return stream;
}
