import { postVisibleTo } from './access.js';

export { routes } from './routes.js';

export const subjects = { post: { table: 'posts', visibleTo: postVisibleTo } };

export const channels = { feed: () => true };
