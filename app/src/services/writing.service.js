import { defineEndpoints } from './endpoints';

export const {
    useAudienceLanguagesQuery,
    usePostTemplatesQuery,
    useKeepTemplateMutation,
    useDeleteTemplateMutation,
    useDuplicatePostMutation,
} = defineEndpoints(({ read, write }) => ({
    audienceLanguages: read({
        query: (audience) => ({ method: 'POST', url: '/announcements/languages', data: { audience } }),
        transformResponse: ({ items }) => items,
        topics: ['people'],
        keepUnusedDataFor: 0,
    }),
    // A company keeps no more than one page holds.
    postTemplates: read({
        query: () => ({ url: '/post-templates', params: { limit: 100 } }),
        transformResponse: ({ items }) => items,
        topics: ['templates'],
        keepUnusedDataFor: 0,
    }),
    keepTemplate: write({
        query: (content) => ({ method: 'POST', url: '/post-templates', data: { content } }),
        topics: ['templates'],
    }),
    deleteTemplate: write({
        query: (id) => ({ method: 'DELETE', url: `/post-templates/${id}` }),
        topics: ['templates'],
    }),
    duplicatePost: write({
        query: (id) => ({ method: 'POST', url: `/posts/${id}/duplicate`, data: {} }),
        topics: ['announcements'],
    }),
}));
