export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** How long to wait before another try. The jitter spreads out clients that failed together. */
export const backoffMs = (failures) => Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
