import { fileTypeFromBuffer } from 'file-type';
import { invalid, wrongType } from '../../platform/errors.js';
import { say } from './wording.js';

const PDF = 'application/pdf';
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const KIND_OF_MIME = {
    [PDF]: 'pdf',
    [XLSX]: 'sheet',
    [DOCX]: 'word',
    'application/zip': 'zip',
    'text/plain': 'text',
    'image/jpeg': 'image',
    'image/png': 'image',
    'image/webp': 'image',
    'image/gif': 'image',
    'image/avif': 'image',
    'image/heic': 'image',
    'image/heif': 'image',
    'video/mp4': 'video',
    'video/quicktime': 'video',
    'video/x-m4v': 'video',
    'video/3gpp': 'video',
};

const ACCEPTED = {
    media: ['image', 'video'],
    photo: ['image'],
    document: ['pdf'],
    attachment: ['pdf', 'image', 'sheet', 'word', 'text'],
    import: ['text', 'sheet', 'zip'],
};

async function mimeOf(head) {
    if (head.subarray(0, 5).includes('%PDF-')) return PDF;
    const detected = await fileTypeFromBuffer(head);
    if (detected && KIND_OF_MIME[detected.mime]) return detected.mime;
    // A PDF's header may start anywhere in its first 1,024 bytes.
    if (head.subarray(0, 1029).includes('%PDF-')) return PDF;
    // Text has no signature. UTF-16 is text too, though its byte order mark can pass for an MPEG frame.
    const isUtf16 = ['fffe', 'feff'].includes(head.toString('hex', 0, 2));
    return isUtf16 || !head.includes(0) ? 'text/plain' : null;
}

/** The `{ kind, mime }` of a file by its first bytes, if the purpose takes it. */
export async function identify(head, purpose) {
    if (head.length === 0) throw invalid(say.empty());
    const mime = await mimeOf(head).catch(() => null);
    const kind = KIND_OF_MIME[mime];
    if (!ACCEPTED[purpose].includes(kind)) throw wrongType(say.wrongKind({ purpose }));
    return { kind, mime };
}
