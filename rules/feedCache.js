import { receiptUnder } from './reach.js';
import { rankOf } from './urgent.js';

/*
 * How live events change the pages of a feed or a thread that a client holds, so that they stay what a
 * fresh fetch would give. Each function changes its first argument in place, touches only the item that
 * the event is about, and is safe to repeat.
 */

/** A fetched page of a newest-first list as it is held. Items from `floor` up belong to it or an earlier page. */
export const heldPage = (page) => ({ ...page, floor: page.nextCursor ? page.items.at(-1).seq : 0 });

const listsOf = (pages) => pages.flatMap(({ pinned = [], items }) => [pinned, items]);

export const heldItems = (pages) => listsOf(pages).flat();

export const findHeld = (pages, id) => heldItems(pages).find((item) => item.id === id);

export function removeHeld(pages, id) {
    for (const list of listsOf(pages)) {
        const at = list.findIndex((item) => item.id === id);
        if (at >= 0) list.splice(at, 1);
    }
}

/** The list that a fresh fetch would have an item in, or undefined if paging has yet to reach it. */
const homeOf = (pages, item) =>
    item.pinned ? pages[0].pinned : pages.find(({ floor }) => floor <= item.seq)?.items;

/** Puts a post or a comment in its place. */
export function placeHeld(pages, item) {
    removeHeld(pages, item.id);
    const list = homeOf(pages, item) ?? [];
    const at = list.findIndex((other) => rankOf(other) < rankOf(item));
    list.splice(at < 0 ? list.length : at, 0, item);
}

const countsOf = ({ countsStamp, reactionCount, reactionCounts, commentCount }) => ({
    countsStamp,
    reactionCount,
    reactionCounts,
    commentCount,
});

// A post kept by an earlier release has no stamps, so any news is later than it.
const isOlder = (news, held, stamp) => news[stamp] < held[stamp];

/** Takes a post's counts, and the viewer's own reaction where it comes with them, unless later ones are held. */
export function updateCounts(held, news) {
    if (!isOlder(news, held, 'countsStamp')) Object.assign(held, countsOf(news));
    if (news.myReaction !== undefined) held.myReaction = news.myReaction;
}

/** Brings a held post up to date. It keeps the viewer's own fields, and ignores news older than it is. */
export function updatePost(held, post) {
    updateCounts(held, post);
    if (!isOlder(post, held, 'stamp')) Object.assign(held, post, countsOf(held), receiptUnder(post, held));
}

export const applyReceipt = (held, receipt) => Object.assign(held, receiptUnder(held, receipt));

/** Shows a colleague's new name, department or photo on what they wrote. */
export function updateAuthor(items, colleague) {
    for (const item of items) if (item.authorId === colleague.id) item.author = colleague;
}

/**
 * Takes a post that `isNew` or has changed into a feed with a `filter` or a search `q`. Returns whether the
 * feed must be fetched again: an event cannot say how the viewer reacted to an older post that comes into view.
 */
function takePost(pages, { hasEnded, ...post }, { isNew, filter, q } = {}) {
    if (hasEnded && !q) {
        removeHeld(pages, post.id);
        return false;
    }
    const held = findHeld(pages, post.id);
    if (held) {
        const rank = rankOf(held);
        updatePost(held, post);
        if (!q && rankOf(held) !== rank) placeHeld(pages, held);
        return false;
    }
    const belongs = !q && post.state === 'visible' && (filter !== 'announcements' || post.isAnnouncement);
    if (!belongs || !homeOf(pages, post)) return false;
    if (isNew) placeHeld(pages, { myReaction: null, ...receiptUnder(post), ...post });
    return !isNew;
}

function takeCounts(pages, counts) {
    const held = findHeld(pages, counts.id);
    if (held) updateCounts(held, counts);
}

/** What each event means to a feed, as `(pages, data, view) => mustFetch`. */
export const FEED_EVENTS = {
    'post.created': (pages, post, view) => takePost(pages, post, { ...view, isNew: true }),
    'post.updated': takePost,
    'post.reacted': takePost,
    'post.commented': takeCounts,
    'post.counts': (pages, { items }) => items.forEach((counts) => takeCounts(pages, counts)),
    'post.removed': (pages, { id }) => removeHeld(pages, id),
    'colleague.updated': (pages, colleague) => updateAuthor(heldItems(pages), colleague),
    'colleagues.changed': () => true,
    'receipt.updated': (pages, receipt) => {
        const held = findHeld(pages, receipt.subjectId);
        if (held) applyReceipt(held, receipt);
    },
};
