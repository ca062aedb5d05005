import { phrases } from '../../../rules/wording.js';

export const say = phrases('feed', {
    postGone: 'This post is not available.',
    commentGone: 'This comment is not available.',
    notInFeed: 'This post is not in the feed.',
    notYourPost: 'You can only change your own posts.',
    notYourComment: 'You can only change your own comments.',
    textRequired: 'The text is required.',
    attachmentNotPdf: 'An attachment must be a PDF.',
    tooManyFiles:
        'A post can have at most {media} photos or videos, and an announcement {pdfs} PDFs besides.',
    commentsOff: 'Comments are turned off here.',
    noReactions: 'An urgent notice has no reactions.',
    notPrivate: 'Only an announcement takes private replies.',
    threadGone: 'This conversation is not available.',
    repliedPrivately: '{name} replied privately',
    commented: '{name} commented on your post',
    deletedHiddenPost: 'Deleted a hidden post by {name}',
    deletedHiddenComment: 'Deleted a hidden comment by {name}',
});
