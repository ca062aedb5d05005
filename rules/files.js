import { phrases } from './wording.js';

export const MEGABYTE = 1024 * 1024;

/** The largest upload for each purpose. */
export const MAX_UPLOAD_BYTES = {
    media: 100 * MEGABYTE,
    attachment: 25 * MEGABYTE,
    document: 100 * MEGABYTE,
    photo: 25 * MEGABYTE,
    import: 500 * MEGABYTE,
};

export const MOST_FILES_A_CALL = 25;
export const UPLOAD_CALLS_AT_ONCE = 4;
// File systems allow 255 bytes, and a copy needs room for its suffix.
const MAX_NAME_BYTES = 200;

const say = phrases('upload', {
    tooLarge: 'This file is larger than the limit of {most} MB.',
    namedTooLarge: '{name} is larger than the limit of {most} MB.',
});

export const tooLargeFault = (purpose, name) =>
    (name ? say.namedTooLarge : say.tooLarge)({ name, most: MAX_UPLOAD_BYTES[purpose] / MEGABYTE });

const utf8Length = (text) => encodeURIComponent(text).replace(/%../g, '.').length;

/** A name in any script that every file system and archive takes as one plain file. A long one keeps its extension. */
export function safeFileName(name) {
    const plain = name
        .replace(/[\p{Cc}\p{Surrogate}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+/gu, ' ')
        .normalize('NFC')
        .replace(/\s+/g, ' ');
    const [extension] = /\.\w{1,8}$/.exec(plain) ?? [''];
    const stem = [...plain.slice(0, plain.length - extension.length)].slice(0, MAX_NAME_BYTES);
    while (utf8Length(stem.join('') + extension) > MAX_NAME_BYTES) stem.pop();
    const trimmed = stem.join('').replace(/^[. ]+|[. ]+$/g, '');
    return (trimmed || 'file') + extension;
}

export const BATCH_LIMITS = { files: 10_000, bytes: 500 * MEGABYTE };
