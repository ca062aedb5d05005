import { MINUTE } from '../../../rules/days';
import { reactTo } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';
import { uploadFile } from './files.service';
import { call, callerNow } from './http.service';

const UPLOADS_AT_ONCE = 4;
// Drawing the screen takes longer than a small upload.
const PROGRESS_EVERY_MS = 200;
const BATCH_TIMEOUT_MS = 30 * MINUTE;
// These say that the file is at fault, and not the connection or the sign-in.
const FILE_FAULTS = [400, 413, 415];

const urlOf = (id, rest = '') => `/payslip-batches/${id}${rest}`;
const topics = ['payslipBatches'];
const changed = [...topics, 'payslips', 'console'];

export const {
    usePayslipBatchesInfiniteQuery,
    usePayslipBatchQuery,
    usePayslipBatchGroupInfiniteQuery,
    useChangePayslipBatchMutation,
    useDeletePayslipBatchMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    payslipBatches: readPages({ query: () => ({ url: '/payslip-batches' }), topics }),
    payslipBatch: read({ query: (id) => urlOf(id), topics }),
    payslipBatchGroup: readPages({
        query: ({ id, group, q }) =>
            group === 'missing'
                ? { url: urlOf(id, '/missing') }
                : { url: urlOf(id, '/entries'), params: { group, q } },
        topics,
    }),
    /** `action` is `resolve`, `amounts`, `publish` or `recall`. */
    changePayslipBatch: write({
        query: ({ id, action, ...data }) => ({
            method: 'POST',
            url: urlOf(id, `/${action}`),
            data,
            timeout: BATCH_TIMEOUT_MS,
        }),
        // A full payroll's result is large, and the review reads it page by page.
        transformResponse: () => null,
        topics: changed,
    }),
    deletePayslipBatch: write({
        query: (id) => ({ method: 'DELETE', url: urlOf(id), timeout: BATCH_TIMEOUT_MS }),
        topics: changed,
    }),
}));

/** Every entry of one group, for deciding on them all at once. */
export async function allEntriesOf(id, group) {
    const entries = [];
    let cursor;
    do {
        const page = await call({ url: urlOf(id, '/entries'), params: { group, cursor, limit: 100 } });
        entries.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return entries;
}

const watchers = new Map();
reactTo(
    'payslipBatch.progress',
    ({ id, share }) =>
        () =>
            watchers.get(id)?.(share),
);

/** Uploads files, a few at a time. `outcomes` remembers each one's, so a second try goes on from the first. */
async function uploadEach(files, outcomes, options, onProgress) {
    const waiting = files.filter(({ id }) => !outcomes.has(id));
    const sending = new Map();
    let done = files.length - waiting.length;
    let toldAt = 0;
    const tell = () => {
        if (Date.now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = Date.now();
        const partly = [...sending.values()].reduce((sum, share) => sum + share, 0);
        onProgress({ step: 'uploading', done, share: (done + partly) / files.length });
    };
    async function upload(file) {
        const purpose = /\.zip$/i.test(file.name) || /zip/.test(file.mime) ? 'import' : 'document';
        const onFileProgress = (share) => sending.set(file, share) && tell();
        try {
            await uploadFile(file, purpose, { ...options, onProgress: onFileProgress });
            outcomes.set(file.id, null);
        } catch (error) {
            if (!FILE_FAULTS.includes(error.status)) throw error;
            outcomes.set(file.id, error.message);
        }
        sending.delete(file);
        done += 1;
        tell();
    }
    async function work() {
        while (waiting.length > 0) await upload(waiting.shift());
    }
    tell();
    await Promise.all(Array.from({ length: UPLOADS_AT_ONCE }, work)).finally(() => waiting.splice(0));
}

/** Uploads a batch and has it checked as a draft. `onProgress` gets `{ step, share, done? }`. */
export async function sendDraft({ id, files, amountsFile, ...fields }, { outcomes, signal, onProgress }) {
    const options = { signal, call: callerNow() };
    if (amountsFile) await uploadFile(amountsFile, 'import', options);
    await uploadEach(files, outcomes, options, onProgress);
    const fileIds = files.map((file) => file.id).filter((fileId) => !outcomes.get(fileId));
    const refused = files
        .map(({ id: fileId, name }) => ({ name, reason: outcomes.get(fileId) }))
        .filter(({ reason }) => reason);
    if (fileIds.length === 0) throw new Error(`${refused[0].name}: ${refused[0].reason}`);

    watchers.set(id, (share) => onProgress({ step: 'checking', share }));
    watchers.get(id)(0);
    const data = { ...fields, id, fileIds, refused, amountsFileId: amountsFile?.id, draft: true };
    await options
        .call({ method: 'POST', url: '/payslip-batches', data, timeout: BATCH_TIMEOUT_MS, signal })
        .finally(() => watchers.delete(id));
}
