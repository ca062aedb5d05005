export const MEGABYTE = 1024 * 1024;

/** The largest upload for each purpose. */
export const MAX_UPLOAD_BYTES = {
    media: 100 * MEGABYTE,
    attachment: 25 * MEGABYTE,
    document: 100 * MEGABYTE,
    photo: 25 * MEGABYTE,
    import: 500 * MEGABYTE,
};

export const FILE_PURPOSES = Object.keys(MAX_UPLOAD_BYTES);
export const LINK_SECONDS = 300;
const MAX_NAME_LENGTH = 200;

export const tooLargeMessage = (purpose) =>
    `This file is larger than the limit of ${MAX_UPLOAD_BYTES[purpose] / MEGABYTE} MB.`;

/** A name in any script that every file system and archive takes as one plain file. */
export const safeFileName = (name) => {
    const characters = [
        ...name
            .normalize('NFC')
            .replace(/[\p{Cc}\p{Surrogate}\u202a-\u202e\u2066-\u2069/\\:*?"<>|]+/gu, ' ')
            .replace(/\s+/g, ' ')
            .replace(/^[. ]+|[. ]$/g, ''),
    ];
    // The middle goes, so that the extension stays.
    characters.splice(MAX_NAME_LENGTH - 20, Math.max(0, characters.length - MAX_NAME_LENGTH));
    return characters.join('') || 'file';
};
