import { MINUTE } from '../../../rules/days';
import { BATCH_KINDS } from '../config/batchKinds';
import { reactTo, refetchOn } from '../store/liveEvents';
import { uploadEach } from './batchUploads';
import { defineEndpoints } from './endpoints';
import { uploadFile } from './files.service';
import { call, callerNow } from './http.service';

const BATCH_TIMEOUT_MS = 30 * MINUTE;

const topics = ['batches'];
const changed = [...topics, 'payslips', 'documents', 'console'];

// Each takes the `url` of a batch, or of a kind's list.
export const {
    useBatchesInfiniteQuery,
    useBatchQuery,
    useBatchGroupInfiniteQuery,
    useChangeBatchMutation,
    useDeleteBatchMutation,
} = defineEndpoints(({ read, readPages, write }) => ({
    batches: readPages({ query: (url) => ({ url }), topics }),
    batch: read({ query: (url) => url, topics }),
    batchGroup: readPages({
        query: ({ url, ...params }) =>
            params.group === 'missing'
                ? { url: `${url}/missing`, params: { limit: params.limit } }
                : { url: `${url}/entries`, params },
        topics,
    }),
    /** `action` is `resolve`, `amounts`, `month`, `publish`, `unschedule` or `recall`. */
    changeBatch: write({
        query: ({ url, action, ...fields }) => ({
            method: 'POST',
            url: `${url}/${action}`,
            // A full payroll's lists are long, and the review reads them page by page.
            data: ['resolve', 'publish'].includes(action) ? { ...fields, brief: true } : fields,
            timeout: BATCH_TIMEOUT_MS,
        }),
        topics: changed,
    }),
    deleteBatch: write({
        query: (url) => ({ method: 'DELETE', url, timeout: BATCH_TIMEOUT_MS }),
        topics: changed,
    }),
}));

export const batchUrl = (kind, { id }) => `${kind.url}/${id}`;

/** Every entry of one `group`, and perhaps of one `cause`, for deciding on them all at once. */
export async function allEntriesOf(url, params) {
    const entries = [];
    let cursor;
    do {
        const page = await call({ url: `${url}/entries`, params: { ...params, cursor, limit: 100 } });
        entries.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return entries;
}

const watchers = new Map();
const tellWatcher =
    ({ id, share }) =>
    () =>
        watchers.get(id)?.(share);

for (const { type, permission } of Object.values(BATCH_KINDS)) {
    reactTo(`${type}.progress`, tellWatcher);
    refetchOn(`${type}.updated`, [...topics, permission, 'console']);
}
refetchOn('payslip.viewed', topics);

/** Uploads a batch and has it checked as a draft. `onProgress` gets `{ step, share, done? }`. */
export async function sendDraft(
    kind,
    { id, files, amountsFile, ...fields },
    { outcomes, signal, onProgress },
) {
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
    const data = {
        ...fields,
        id,
        fileIds,
        refused,
        amountsFileId: amountsFile?.id,
        draft: true,
        brief: true,
    };
    await options
        .call({ method: 'POST', url: kind.url, data, timeout: BATCH_TIMEOUT_MS, signal })
        .finally(() => watchers.delete(id));
}
