import { keepOffline } from '../store/keptQueries';
import { liveEvent, patchOn, refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { toastError } from '../utils/toast';
import { defineEndpoints, patchCached, refetch } from './endpoints';
import { reachUrl, showReceipt } from './reach.service';

export const urgentUrl = (id, part) => reachUrl({ subjectType: 'post', id }, part);

export const {
    useAllClearMutation,
    useMarkSafeMutation,
    useRollCallInfiniteQuery,
    useUrgentNoticesQuery,
    useUrgentOutlookQuery,
} = defineEndpoints(({ read, readPages, write }) => ({
    urgentNotices: read({ query: () => '/urgent-notices', topics: ['urgent'] }),
    urgentOutlook: read({
        query: (audience) => ({ method: 'POST', url: '/urgent-notices/outlook', data: { audience } }),
        topics: [],
        keepUnusedDataFor: 0,
    }),
    rollCall: readPages({
        query: ({ id, ...params }) => ({ url: urgentUrl(id, 'roll-call'), params }),
        topics: ['reach'],
    }),
    markSafe: write({
        query: ({ id, ...data }) => ({ method: 'POST', url: urgentUrl(id, 'roll-call/safe'), data }),
        topics: ['reach'],
    }),
    allClear: write({
        query: (id) => ({ method: 'POST', url: urgentUrl(id, 'all-clear') }),
        topics: (id) => ['feed', 'announcements', `post:${id}`],
    }),
}));

const without = (items, id) => items.filter((notice) => notice.id !== id);

const inNotice = (id, change) =>
    patchCached('urgentNotices', ({ items }) => items.filter((notice) => notice.id === id).forEach(change));

keepOffline('urgentNotices');
refetchOn('urgent.changed', ['urgent']);
patchOn('urgent.raised', (notice) =>
    patchCached('urgentNotices', (held) => (held.items = [notice, ...without(held.items, notice.id)])),
);
patchOn('urgent.ended', ({ id }) =>
    patchCached('urgentNotices', (held) => (held.items = without(held.items, id))),
);
patchOn('urgent.answered', (own) => inNotice(own.id, (notice) => Object.assign(notice, own)));
patchOn('receipt.updated', ({ subjectId, acknowledgedAt }) =>
    inNotice(subjectId, (notice) => (notice.isOwed &&= !acknowledgedAt)),
);

defineOutboxKind('rollCall', {
    createsNothing: true,
    onSent:
        (receipt, { body: { answer } }) =>
        (dispatch) => {
            dispatch(
                liveEvent({
                    type: 'urgent.answered',
                    data: { id: receipt.subjectId, answer, isMarked: false },
                }),
            );
            dispatch(showReceipt(receipt));
        },
    onRefused(error) {
        toastError(error);
        return refetch();
    },
});

export const answerSlot = (id) => `rollCall:${id}`;

/** A later answer replaces one that still waits. */
export const queueAnswer = ({ id, version }, fields) =>
    queueWrite({
        kind: 'rollCall',
        method: 'POST',
        url: urgentUrl(id, 'acknowledge'),
        body: { version, ...fields },
        slot: answerSlot(id),
    });
