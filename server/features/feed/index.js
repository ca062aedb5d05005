export { lockComment, saveComment } from './comments.js';
export { tellStaff } from './events.js';
export { isAnnouncement, postRow, postsFor } from './queries.js';
export { BLANK_POST, lockPost, savePost } from './store.js';
export {
    attachmentsOf,
    authorOf,
    commentView,
    commentViewSchema,
    mediaOf,
    postSchema,
    postView,
    sharedPostSchema,
} from './views.js';
export { restorePost, withdrawPost } from './write.js';
