import { MOST_SEEN_A_CALL, NO_DUE_DAY } from '../../../rules/reach';
import { keepDetailsOf, keepOffline } from '../store/keptQueries';
import { liveEvent, patchOn, refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { accountIdOf } from '../store/sessionSlice';
import { toastError } from '../utils/toast';
import { defineEndpoints, patchCached, refetch } from './endpoints';
import { REMOVAL_EVENTS } from './inbox.service';

const SEEN_BATCH_MS = 500;

export const reachUrl = ({ subjectType, id }, part) =>
    `/${encodeURIComponent(subjectType)}s/${encodeURIComponent(id)}/${part}`;

export const personUrl = (id, part) => `/people/${encodeURIComponent(id)}/${part}`;

export const {
    useAnswerMutation,
    useAttentionInfiniteQuery,
    useConfirmedByInfiniteQuery,
    useDeletedMustReadsInfiniteQuery,
    useInPersonQuery,
    useOwedByInfiniteQuery,
    useReachQuery,
    useReachTrendsQuery,
    useReadersInfiniteQuery,
    useRecordToldMutation,
    useRemindMutation,
    useSetAutoRemindMutation,
    useTakeBackToldMutation,
    useToTellInfiniteQuery,
} = defineEndpoints(({ read, readPages, write }) => {
    const topics = ['reach'];
    const send = (method, part) =>
        write({
            query: ({ body, ...subject }) => ({ method, url: reachUrl(subject, part), data: body }),
            topics,
        });
    const people = (part) =>
        readPages({
            query: ({ filter, ...subject }) => ({ url: reachUrl(subject, part), params: filter }),
            topics,
        });
    return {
        attention: readPages({ query: () => ({ url: '/attention' }), topics: ['attention'] }),
        owedBy: readPages({
            query: (id) => ({ url: personUrl(id, 'attention') }),
            topics: ['attention', 'record'],
        }),
        confirmedBy: readPages({
            query: (id) => ({ url: personUrl(id, 'confirmations') }),
            topics: ['record'],
        }),
        deletedMustReads: readPages({ query: () => ({ url: '/deleted-must-reads' }), topics }),
        reach: read({ query: (subject) => reachUrl(subject, 'reach'), topics }),
        reachTrends: read({ query: () => '/reach-trends', topics: [] }),
        readers: people('reach/people'),
        inPerson: read({ query: (subject) => reachUrl(subject, 'told'), topics }),
        toTell: people('told/people'),
        answer: send('POST', 'acknowledge'),
        recordTold: send('POST', 'told'),
        takeBackTold: send('POST', 'told/take-back'),
        remind: send('POST', 'remind'),
        setAutoRemind: send('PATCH', 'reach'),
    };
});

const dropMustReads = (isGone) =>
    patchCached('attention', ({ pages }) => {
        for (const page of pages.filter(({ items }) => items.some(isGone)))
            page.items = page.items.filter((item) => !isGone(item));
    });

const byUrgency = (one, other) =>
    (one.ackDueDay ?? NO_DUE_DAY).localeCompare(other.ackDueDay ?? NO_DUE_DAY) || one.seq - other.seq;

/** Puts a must-read where a fresh fetch would have it. One beyond the loaded pages is left to paging. */
const placeMustRead = (mustRead) => (dispatch) => {
    dispatch(dropMustReads(({ subjectId }) => subjectId === mustRead.subjectId));
    dispatch(
        patchCached('attention', ({ pages }) => {
            const page = pages.find(
                ({ items, nextCursor }) => !nextCursor || items.some((item) => byUrgency(mustRead, item) < 0),
            );
            if (page) page.items = [...page.items, mustRead].sort(byUrgency);
        }),
    );
};

keepOffline('attention');
// A document's file is not fetched ahead, since that would count as opening it.
keepDetailsOf(
    'attention',
    ({ subjectType, subjectId: id, ackVersion: version }) =>
        subjectType === 'post' && { endpointName: 'post', id, version },
);
refetchOn('attention.changed', ['attention', 'record']);
refetchOn('reach.updated', ['reach', 'record']);
refetchOn('receipt.updated', ['record']);
patchOn('attention.added', placeMustRead);
patchOn('receipt.updated', ({ subjectId, acknowledgedVersion }) =>
    dropMustReads((item) => item.subjectId === subjectId && acknowledgedVersion >= item.ackVersion),
);
for (const type of REMOVAL_EVENTS)
    patchOn(type, ({ id }) => dropMustReads(({ subjectId }) => subjectId === id));

// A reply is shown as its event would be, since the socket may be down when the outbox gets through.
export const showReceipt = (data) => liveEvent({ type: 'receipt.updated', data });

defineOutboxKind('confirmation', {
    createsNothing: true,
    onSent: showReceipt,
    // The subject changed or went while the confirmation waited, so what is shown of it is out of date.
    onRefused(error) {
        toastError(error);
        return refetch();
    },
});
defineOutboxKind('seen', {
    createsNothing: true,
    isQuiet: true,
    onSent:
        ({ receipts }) =>
        (dispatch) =>
            receipts.forEach((receipt) => dispatch(showReceipt(receipt))),
});

export const confirmationSlot = (subjectId) => `confirmation:${subjectId}`;

export const queueConfirmation = (subjectType, { id, version }, fields) =>
    queueWrite({
        kind: 'confirmation',
        method: 'POST',
        url: reachUrl({ subjectType, id }, 'acknowledge'),
        body: { version, ...fields },
        slot: confirmationSlot(id),
    });

let sightings = { accountId: null };

const sendSightings = (own) => (dispatch, getState) => {
    while (own.unsent.length > 0 && own.accountId === accountIdOf(getState())) {
        const subjects = own.unsent.splice(0, MOST_SEEN_A_CALL);
        dispatch(queueWrite({ kind: 'seen', method: 'POST', url: '/seen', body: { subjects } }));
    }
};

const isKnownSeen = ({ version, ackVersion, seenAt, acknowledgedVersion }) =>
    (seenAt && version === 1) || (acknowledgedVersion && acknowledgedVersion >= ackVersion);

/** Reports subjects as having been on screen: each version once, and those close in time together. */
export const reportSeen = (subjects) => (dispatch, getState) => {
    const accountId = accountIdOf(getState());
    if (sightings.accountId !== accountId) sightings = { accountId, reported: new Set(), unsent: [] };
    const own = sightings;
    for (const { id, version } of subjects.filter((subject) => !isKnownSeen(subject))) {
        if (own.reported.has(`${id} ${version}`)) continue;
        own.reported.add(`${id} ${version}`);
        if (own.unsent.push({ id, version }) === 1)
            setTimeout(() => dispatch(sendSightings(own)), SEEN_BATCH_MS);
    }
};
