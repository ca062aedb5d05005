const reversed = (sort) => (sort.startsWith('-') ? sort.slice(1) : `-${sort}`);

/** How a list's `sort` orders a column: `ascending`, `descending`, or undefined if it is by another. */
export function directionOf(column, sort) {
    if (!column.sort || ![column.sort, reversed(column.sort)].includes(sort)) return undefined;
    return sort.startsWith('-') ? 'descending' : 'ascending';
}

/** The sort that choosing a column gives: its own at first, and then the reverse. */
export const sortAfter = (column, sort) => (directionOf(column, sort) ? reversed(sort) : column.sort);

export const SORT_ICONS = { ascending: 'arrow-up', descending: 'arrow-down' };
