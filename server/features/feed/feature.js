import { commentVisibleTo, postVisibleTo } from './access.js';
import { commentRoutes } from './commentRoutes.js';
import { findPostRow } from './queries.js';
import { postRoutes } from './routes.js';
import { indexAgain } from './search.js';

export { lookups } from './lookups.js';

export const jobs = { 'posts.indexAgain': indexAgain };

export const routes = [...postRoutes, ...commentRoutes];

export const subjects = {
    post: { table: 'posts', visibleTo: postVisibleTo },
    comment: { table: 'comments', visibleTo: commentVisibleTo },
};

export const channels = {
    feed: () => true,
    'post:id': async (ctx, viewer, id) => Boolean(await findPostRow(ctx, viewer, id)),
};

export { holdings } from './holdings.js';
