export {
    abilitiesOf,
    announces,
    hasGoneOut,
    isAddressedTo,
    isAnnouncement,
    isLive,
    isManagedBy,
    moderates,
    postVisibleTo,
} from './access.js';
export { lockComment, saveComment } from './comments.js';
export { fileIdsOf } from './files.js';
export { postRow, postsFor, viewPosts } from './queries.js';
export { postWords } from './search.js';
export { BLANK_POST, lockForJob, lockLivePost, lockPost, savePost } from './store.js';
export {
    authorOf,
    commentView,
    commentViewSchema,
    hasEnded,
    mediaOf,
    postDetailSchema,
    postSchema,
    postView,
} from './views.js';
export { translationsSchema, wordsOf, wordsSchema } from './words.js';
export { createPost } from './write.js';
