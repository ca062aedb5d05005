import { fetchCopy } from '../platform/downloads';
import { defineEndpoints } from './endpoints';
import { call, unreachable } from './http.service';

export const { useOpensInfiniteQuery } = defineEndpoints(({ readPages }) => ({
    // Each look starts afresh: an old answer to "who opened this" would mislead.
    opens: readPages({ query: (url) => ({ url }), topics: ['opens'], keepUnusedDataFor: 0 }),
}));

/** Fetches a ZIP through a fresh link. Resolves to a private copy with its `name` and `mime`. */
export async function fetchArchive(url, params) {
    const link = await call({ url, params });
    const { copy } = await fetchCopy(link.url);
    if (!copy) throw unreachable();
    return { ...copy, name: link.name, mime: link.mime };
}
