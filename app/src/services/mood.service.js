import { t } from '../i18n';
import { keepOffline } from '../store/keptQueries';
import { refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { toastError } from '../utils/toast';
import { defineEndpoints, patchCached, refetch } from './endpoints';

export const { useOwnMoodsQuery, useClimateQuery, useSignedNotesInfiniteQuery } = defineEndpoints(
    ({ read, readPages }) => ({
        ownMoods: read({ query: () => '/mood', topics: ['mood'] }),
        // `today` is only part of the cache's key, so that a dashboard left open starts afresh at midnight.
        climate: read({ query: ({ day }) => ({ url: '/climate', params: { day } }), topics: ['climate'] }),
        signedNotes: readPages({ query: () => ({ url: '/climate/signed-notes' }), topics: ['climate'] }),
    }),
);

const isSameMood = (entry, sent) =>
    entry.score === sent.score && entry.note === sent.note && entry.anonymous === sent.anonymous;

const showSaved =
    (entry, { body }) =>
    (dispatch) => {
        if (!isSameMood(entry, body))
            toastError({
                message: t('This mood was not saved, because you logged a newer one on another device.'),
            });
        dispatch(
            patchCached('ownMoods', (page) => {
                page.items = [entry, ...page.items.filter(({ day }) => day !== entry.day)];
            }),
        );
        dispatch(refetch(['mood']));
    };

refetchOn('mood.updated', ['climate', 'console']);
keepOffline('ownMoods');
defineOutboxKind('mood', { onSent: showSaved, atSending: () => ({ sentAt: new Date().toISOString() }) });

/** The mood carries its day and moment, so it lands right however late it is sent. */
export const queueMood = (mood, day) =>
    queueWrite({
        kind: 'mood',
        method: 'PUT',
        url: '/mood',
        body: { ...mood, day, loggedAt: new Date().toISOString() },
        slot: `mood:${day}`,
    });
