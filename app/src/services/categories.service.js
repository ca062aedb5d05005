import { keepOffline } from '../store/keptQueries';
import { refetchOn } from '../store/liveEvents';
import { defineEndpoints } from './endpoints';

const topics = ['categories'];
const url = '/document-categories';

export const { useCategoriesQuery, useAddCategoryMutation, useChangeCategoryMutation } = defineEndpoints(
    ({ read, write }) => ({
        categories: read({ query: () => url, topics }),
        addCategory: write({ query: (data) => ({ method: 'POST', url, data }), topics }),
        changeCategory: write({
            query: ({ id, ...data }) => ({ method: 'PATCH', url: `${url}/${id}`, data }),
            topics,
        }),
    }),
);

keepOffline('categories', { forLeavers: true });

refetchOn('document.categories', topics);
