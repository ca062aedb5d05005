import { MINUTE } from '../../../rules/days';
import { reactTo } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';
import { uploadFile } from './files.service';
import { call, callerNow } from './http.service';
import { uploadEach } from './payslipUploads';

const BATCH_TIMEOUT_MS = 30 * MINUTE;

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
