/** Where someone can stand in a roll call, in the order of its board. */
export const BOARD_STANDINGS = ['help', 'waiting', 'safe'];

/** An urgent notice is pinned from when it is written until its all-clear. */
export const isInForce = ({ urgent, allClearAt, pinOrder }) => Boolean(urgent && pinOrder && !allClearAt);

const ABOVE_ALL_PINS = 2 ** 50;

/** A post's place in its list of the feed: the greatest is first. */
export const rankOf = (post) => (post.pinOrder ?? post.seq) + (isInForce(post) ? ABOVE_ALL_PINS : 0);
