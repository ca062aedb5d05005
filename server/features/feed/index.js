export { isLive } from './access.js';
export { lockComment, saveComment } from './comments.js';
export { isAnnouncement, pageOfPosts, postRow, postsFor } from './queries.js';
export { BLANK_POST, lockPost, savePost } from './store.js';
export { authorOf, commentView, commentViewSchema, mediaOf, postSchema, postView } from './views.js';
export { restorePost, withdrawPost } from './write.js';
