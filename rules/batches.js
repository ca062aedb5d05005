/** The states of a batch that has sent nothing yet. */
export const UNPUBLISHED = ['draft', 'scheduled'];

/** The states of a batch's file in which it waits for HR to decide. */
export const UNDECIDED = ['unmatched', 'conflict', 'held'];

/** The states of the files under each heading of a batch's review. */
export const ENTRY_GROUPS = {
    saved: ['ready', 'saved', 'unchanged'],
    unmatched: ['unmatched'],
    conflicts: ['conflict'],
    held: ['held'],
    closed: ['discarded', 'replaced', 'recalled'],
};
