export const CELL_ROLE = 'cell';

/** A table takes keys only in a browser. */
export const gridKeys = () => ({});
