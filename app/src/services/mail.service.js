import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

const topics = ['mail', 'people', 'console'];

export const { useMailStateQuery, useMailFailuresInfiniteQuery, useRetryMailMutation } = defineEndpoints(
    ({ read, readPages, write }) => ({
        mailState: read({ query: () => '/mail', topics: ['mail'] }),
        mailFailures: readPages({ query: () => ({ url: '/mail/failures' }), topics: ['mail', 'people'] }),
        retryMail: write({ query: () => ({ method: 'POST', url: '/mail/retry' }), topics }),
    }),
);

refetchOn('mail.changed', topics);
