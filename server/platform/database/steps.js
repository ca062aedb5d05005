import { setImmediate as nextTurn } from 'node:timers/promises';
import { paginate } from './paging.js';
import { inChunks } from './rows.js';

// Long work goes in small steps, so that everyone else's calls are served in between.
const ROWS_A_STEP = 250;

export async function* inSteps(list, size = ROWS_A_STEP) {
    for (const chunk of inChunks(list, size)) {
        yield chunk;
        await nextTurn();
    }
}

/** All of a query's rows, a step's worth at a time, in rising order. `by` is as for `paginate`. */
export async function* pagesOf(query, by, limit = ROWS_A_STEP) {
    let cursor;
    do {
        const { items, nextCursor } = await paginate(query, { limit, cursor }, { by, direction: 'asc' });
        if (items.length > 0) yield items;
        cursor = nextCursor;
        await nextTurn();
    } while (cursor);
}
