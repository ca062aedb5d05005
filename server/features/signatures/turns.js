// Enough to keep every core busy.
const AT_ONCE = 8;

const lanes = Array(AT_ONCE).fill(Promise.resolve());
let arrivals = 0;

/**
 * Runs `work` in its turn. When a whole company signs at once, the crowd waits here, and not ahead of other people's
 * sign-ins, uploads and downloads in the lines for hashing and for the workers.
 */
export function inTurn(work) {
    const at = arrivals++ % AT_ONCE;
    const outcome = lanes[at].then(work);
    lanes[at] = outcome.catch(() => {});
    return outcome;
}
