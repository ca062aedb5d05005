import { keepOffline } from '../store/keptQueries';
import { refetchOn } from '../store/liveEvents';
import { defineOutboxKind, queueWrite } from '../store/outbox';
import { defineEndpoints, patchCached, refetch } from './endpoints';

export const { useOwnMoodsQuery, useClimateQuery, useSignedNotesInfiniteQuery } = defineEndpoints(
    ({ read, readPages }) => ({
        ownMoods: read({ query: () => '/mood', topics: ['mood'] }),
        climate: read({ query: () => '/climate', topics: ['climate'] }),
        signedNotes: readPages({ query: () => ({ url: '/climate/signed-notes' }), topics: ['climate'] }),
    }),
);

const showSaved = (entry) => (dispatch) => {
    dispatch(
        patchCached('ownMoods', (page) => {
            page.items = [entry, ...page.items.filter(({ day }) => day !== entry.day)];
        }),
    );
    dispatch(refetch(['mood']));
};

refetchOn('mood.updated', ['climate', 'console']);
keepOffline('ownMoods');
defineOutboxKind('mood', { onSent: showSaved });

/** The mood carries its day and moment, so it lands right however late it is sent. */
export const queueMood = (mood, day) =>
    queueWrite({
        kind: 'mood',
        method: 'PUT',
        url: '/mood',
        body: { ...mood, day, loggedAt: new Date().toISOString() },
        slot: `mood:${day}`,
    });
