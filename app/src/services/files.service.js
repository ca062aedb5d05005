import { MAX_UPLOAD_BYTES, tooLargeMessage } from '../../../rules/files';
import { fetchCopy } from '../platform/downloads';
import { formPart } from '../platform/localFiles';
import { backoffMs, pause } from '../utils/timing';
import { call, failure, isPassing, unreachable } from './http.service';

const UPLOAD_RETRIES = 3;
// On Android a timeout covers the whole call, however well it is going.
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

/** Uploads a local file under its own id, so a repeat makes no second copy. A passing failure is retried 3 times. */
export async function uploadFile(file, purpose, { onProgress, signal } = {}) {
    if (file.size > MAX_UPLOAD_BYTES[purpose]) throw failure(413, tooLargeMessage(purpose), 'too_large');
    const data = new FormData();
    Object.entries({ id: file.id, purpose, name: file.name }).forEach(([field, value]) =>
        data.append(field, value),
    );
    data.append('file', await formPart(file));
    const onUploadProgress = ({ progress = 0 }) => onProgress?.(Math.min(1, progress));
    for (let retries = 0; ; retries++) {
        try {
            return await call({
                method: 'POST',
                url: '/files',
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

/** A fresh 5-minute link: `{ url, expiresAt, name, mime, size }`. */
export const linkTo = (fileId, variant) => call({ url: `/files/${fileId}/link`, params: { variant } });

/** Fetches a file through a fresh link. Resolves to a private copy with the file's `name` and `mime`. */
export async function openFile(fileId, onProgress, isRenewal = false) {
    const { url, name, mime } = await linkTo(fileId);
    const { copy } = await fetchCopy(url, onProgress);
    if (copy) return { ...copy, name, mime };
    // The link may have expired on the way. Asking again renews it, or gives the server's reason.
    if (!isRenewal) return openFile(fileId, onProgress, true);
    throw unreachable();
}
