import { mapPage } from '../../platform/database/paging.js';
import { wordIndex } from '../../platform/database/search.js';
import { postView } from './views.js';

export const postWords = wordIndex('postWords');

/** A page of the `posts` that have the words of `q`. */
export const searchPosts = async (ctx, viewer, posts, { q, ...page }) =>
    mapPage(await postWords.find(ctx, posts, 'posts.seq', q, page), (row) => postView(ctx, viewer, row));
