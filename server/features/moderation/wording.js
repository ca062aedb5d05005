import { phrases } from '../../../rules/wording.js';

/** `noun` is `post` or `comment`. */
export const say = phrases('moderation', {
    gone: 'This item is not available.',
    nameOne: 'Name the post or the comment to report.',
    privateReply: 'A private reply cannot be reported or hidden.',
    notOut: 'This announcement has not gone out yet.',
    alreadyHidden:
        '{noun, select, post {This post is already hidden.} other {This comment is already hidden.}}',
    alreadyReported:
        '{noun, select, post {You have already reported this post.} other {You have already reported this comment.}}',
    yoursHidden: '{noun, select, post {Your post was hidden} other {Your comment was hidden}}',
    yoursBack: '{noun, select, post {Your post is back} other {Your comment is back}}',
    byColleagues: 'Colleagues reported it, and HR will review it.',
    byHr: 'HR took it out of the feed.',
    reviewed: 'HR reviewed it and restored it.',
    hiddenForReview:
        '{noun, select, post {A post was hidden after {count} reports} other {A comment was hidden after {count} reports}}',
    decide: 'Restore it or keep it hidden.',
    mustReadReported: '{count, plural, one {A must-read was reported} other {A must-read has # reports}}',
    staysUp: 'It stays in the feed unless you hide it.',
    hid: '{noun, select, post {Hid a post by {name}} other {Hid a comment by {name}}}',
    restored: '{noun, select, post {Restored a post by {name}} other {Restored a comment by {name}}}',
});
