import { MAX_UPLOAD_BYTES, tooLargeFault } from '../../../rules/files';
import { fetchCopy } from '../platform/downloads';
import { formPart } from '../platform/localFiles';
import { backoffMs, pause } from '../utils/timing';
import { call, callerNow, failure, isPassing, unreachable } from './http.service';
import { t, word } from '../i18n';

const UPLOAD_RETRIES = 3;
// On Android a timeout covers the whole call, however well it is going.
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

async function formOf(uploads) {
    const form = new FormData();
    for (const { file, purpose } of uploads) {
        if (file.size > MAX_UPLOAD_BYTES[purpose])
            throw failure(413, word(tooLargeFault(purpose, file.name)), 'too_large');
        const part = await formPart(file);
        if (!part)
            throw failure(
                400,
                t('{name} is no longer on this device. Attach it again.', { name: file.name }),
                'file_gone',
            );
        for (const [field, value] of Object.entries({ id: file.id, purpose, name: file.name, file: part }))
            form.append(field, value);
    }
    return form;
}

async function upload(url, uploads, { onProgress, signal, call: send = callerNow() } = {}) {
    const data = await formOf(uploads);
    const onUploadProgress = ({ progress = 0 }) => onProgress?.(Math.min(1, progress));
    for (let retries = 0; ; retries++) {
        try {
            return await send({
                method: 'POST',
                url,
                data,
                timeout: UPLOAD_TIMEOUT_MS,
                onUploadProgress,
                signal,
            });
        } catch (error) {
            if (!isPassing(error) || retries === UPLOAD_RETRIES) throw error;
            await pause(backoffMs(retries));
        }
    }
}

/** Uploads a local file under its own id, so a repeat makes no second copy. A passing failure is retried 3 times. */
export const uploadFile = (file, purpose, options) => upload('/files', [{ file, purpose }], options);

/** The same for several of `{ file, purpose }` in one call, for HR. Resolves to why each was refused, or null. */
export const uploadFiles = async (uploads, options) =>
    (await upload('/files/many', uploads, options)).items.map(({ message }) => message);

/** A fresh 5-minute link: `{ url, expiresAt, name, mime, size }`. */
export const linkTo = (fileId, variant) => call({ url: `/files/${fileId}/link`, params: { variant } });

/**
 * Opens a file through a fresh link, which is also how the server learns of it. Resolves to a private copy
 * with the file's `name`, `mime` and `size`. `held()` may give a copy that is already on the device.
 */
export async function openFile(fileId, { onProgress, held } = {}, isRenewal = false) {
    const { url, name, mime, size } = await linkTo(fileId);
    const copy = (await held?.()) ?? (await fetchCopy(url, onProgress)).copy;
    if (copy) return { ...copy, name, mime, size };
    // The link may have expired on the way. Asking again renews it, or gives the server's reason.
    if (!isRenewal) return openFile(fileId, { onProgress }, true);
    throw unreachable();
}
