import { EDITED_SINCE } from '../../../rules/edits.js';
import { phrases } from '../../../rules/wording.js';
import { conflict } from '../errors.js';

const say = phrases('revision', {
    editedSince: 'Someone else has edited this since you read it. Read it again, and repeat your change.',
});

/** Refuses an edit of a locked row that was made from another `revision` than its own, if the caller gave one. */
export function checkRevision(row, revision) {
    if (revision !== undefined && revision !== row.revision) throw conflict(say.editedSince(), EDITED_SINCE);
}
