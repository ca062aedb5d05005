import { createApi } from '@reduxjs/toolkit/query/react';
import { call } from './http.service';

/** A failure as the store holds it. */
export const plainError = ({ status = 0, message, code }) => ({ status, message, code });

// These refusals mean that the account has been limited, which the app learns from /me.
const LIMITING_CODES = ['left', 'second_factor_required'];

const baseQuery = (request, { dispatch, getState }) =>
    call(typeof request === 'string' ? { url: request } : request).then(
        (data) => ({ data }),
        (error) => {
            if (LIMITING_CODES.includes(error.code) && !getState().session.employee?.limitedAs)
                dispatch(refetch(['me']));
            return { error: plainError(error) };
        },
    );

/** The cache of server data. Each domain's service adds its endpoints. */
export const api = createApi({ baseQuery, tagTypes: ['topic'], endpoints: () => ({}) });

const tagsOf = (topics) => topics.map((id) => ({ type: 'topic', id }));

// Topics are plain names such as 'people'. They can depend on the argument: `(id) => [`post:${id}`]`.
const tagged = (topics) => (result, error, arg) =>
    tagsOf(typeof topics === 'function' ? topics(arg) : topics);

/** The action that refetches what is shown of these topics, or of all. */
export const refetch = (topics) => api.util.invalidateTags(topics ? tagsOf(topics) : ['topic']);

/** Adds endpoints, built with `read`, `readPages` and `write`. Each takes RTK Query's options as well. */
export const defineEndpoints = (describe) =>
    api.injectEndpoints({
        endpoints: (build) =>
            describe({
                read: ({ topics, ...options }) => build.query({ providesTags: tagged(topics), ...options }),
                /** A cursor-paged list. `query` gives `{ url, params? }`. */
                readPages: ({ topics, query, ...options }) =>
                    build.infiniteQuery({
                        providesTags: tagged(topics),
                        infiniteQueryOptions: {
                            initialPageParam: '',
                            getNextPageParam: (page) => page.nextCursor,
                        },
                        query: ({ queryArg, pageParam }) => {
                            const { url, params } = query(queryArg);
                            return { url, params: { ...params, cursor: pageParam || undefined } };
                        },
                        ...options,
                    }),
                write: ({ topics = [], ...options }) =>
                    build.mutation({ invalidatesTags: tagged(topics), ...options }),
            }),
    });

/** The thunk that runs `recipe(draft, arg)` on every cached result of an endpoint. */
export const patchCached = (endpoint, recipe) => (dispatch, getState) =>
    api.util
        .selectCachedArgsForQuery(getState(), endpoint)
        .forEach((arg) =>
            dispatch(api.util.updateQueryData(endpoint, arg, (draft) => void recipe(draft, arg))),
        );
