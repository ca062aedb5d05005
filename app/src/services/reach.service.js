import { MOST_SEEN_A_CALL } from '../../../rules/reach';
import { keepOffline } from '../store/keptQueries';
import { liveEvent, patchOn, refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { accountIdOf } from '../store/sessionSlice';
import { defineEndpoints, patchCached } from './endpoints';

const SEEN_BATCH_MS = 500;

const urlOf = ({ subjectType, id }, part) => `/${subjectType}s/${id}/${part}`;

export const {
    useAttentionInfiniteQuery,
    useReachQuery,
    useReadersInfiniteQuery,
    useRemindMutation,
    useSetAutoRemindMutation,
} = defineEndpoints(({ read, readPages, write }) => {
    const topics = ({ id }) => [`reach:${id}`];
    const send = (method, part) =>
        write({
            query: ({ body, ...subject }) => ({ method, url: urlOf(subject, part), data: body }),
            topics,
        });
    return {
        attention: readPages({ query: () => ({ url: '/attention' }), topics: ['attention'] }),
        reach: read({ query: (subject) => urlOf(subject, 'reach'), topics }),
        readers: readPages({
            query: ({ filter, ...subject }) => ({ url: urlOf(subject, 'reach/people'), params: filter }),
            topics,
        }),
        remind: send('POST', 'remind'),
        setAutoRemind: send('PATCH', 'reach'),
    };
});

keepOffline('attention');
refetchOn('attention.changed', ['attention']);
refetchOn('reach.updated', ({ subjectId }) => ['reach', `reach:${subjectId}`]);
patchOn('receipt.updated', ({ subjectId, acknowledgedVersion }) =>
    patchCached('attention', ({ pages }) => {
        const isAnswered = (item) => item.subjectId === subjectId && acknowledgedVersion >= item.ackVersion;
        pages.forEach((page) => (page.items = page.items.filter((item) => !isAnswered(item))));
    }),
);

// A reply is shown as its event would be, since the socket may be down when the outbox gets through.
const showReceipt = (data) => liveEvent({ type: 'receipt.updated', data });

defineOutboxKind('confirmation', { onSent: showReceipt });
defineOutboxKind('seen', {
    isQuiet: true,
    onSent:
        ({ receipts }) =>
        (dispatch) =>
            receipts.forEach((receipt) => dispatch(showReceipt(receipt))),
});

export const confirmationSlot = (subjectId) => `confirmation:${subjectId}`;

export const queueConfirmation = (subjectType, { id, version }) =>
    queueWrite({
        kind: 'confirmation',
        method: 'POST',
        url: urlOf({ subjectType, id }, 'acknowledge'),
        body: { version },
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
