import { refetchOn } from '../store/liveEvents';
import { defineEndpoints, plainError } from './endpoints';
import { readPublic } from './http.service';

const asAStranger = (url) =>
    readPublic(url).then(
        (data) => ({ data }),
        (error) => ({ error: plainError(error) }),
    );

export const { useEntranceQuery, useSettingChoicesQuery, useFirstStepsQuery, useChangeCompanyMutation } =
    defineEndpoints(({ read, write }) => ({
        entrance: read({
            queryFn: ({ companyId }) =>
                asAStranger(`/auth/company${companyId ? `?company=${companyId}` : ''}`),
            topics: ['company'],
        }),
        settingChoices: read({ queryFn: () => asAStranger('/company/choices'), topics: ['company'] }),
        firstSteps: read({ query: () => '/company/first-steps', topics: ['console'] }),
        changeCompany: write({
            query: (data) => ({ method: 'PATCH', url: '/company', data }),
            topics: ['me', 'console'],
        }),
    }));

refetchOn('company.changed', ['me']);
