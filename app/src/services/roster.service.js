import { MINUTE } from '../../../rules/days';
import { defineEndpoints } from './endpoints';
import { call } from './http.service';

const importRequest = (data) => ({ method: 'POST', url: '/people/import', data, timeout: 5 * MINUTE });

export const { useImportRosterMutation, useJoiningQuery, useLettersQuery, useMakeLettersMutation } =
    defineEndpoints(({ read, write }) => ({
        importRoster: write({ query: importRequest, topics: ['people', 'units', 'console', 'me'] }),
        joining: read({ query: () => '/joining', topics: ['people', 'console'] }),
        letters: read({ query: () => '/welcome-letters', topics: ['letters'], keepUnusedDataFor: 0 }),
        makeLetters: write({
            query: (data) => ({ method: 'POST', url: '/welcome-letters', data }),
            topics: ['letters'],
        }),
    }));

export const previewRoster = (data) => call(importRequest({ ...data, dryRun: true, changeRoles: false }));
