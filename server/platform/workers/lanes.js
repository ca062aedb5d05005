const LANES = 4;

/**
 * Calls `work` for each item, a few at a time, so that one large job does not fill the threads' line. After a
 * failure nothing more starts, and what has started ends first: the caller may then remove its files.
 */
export async function inLanes(items, work) {
    const waiting = items[Symbol.iterator]();
    const failures = [];
    async function lane() {
        for (const item of waiting) {
            await work(item).catch((error) => failures.push(error));
            if (failures.length > 0) return;
        }
    }
    await Promise.all(Array.from({ length: LANES }, lane));
    if (failures.length > 0) throw failures[0];
}
