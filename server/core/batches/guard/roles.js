import { labelOf, labelsAt } from './cells.js';
import * as labels from './labels.js';

function introducesOther({ text, neighbour }) {
    // "Store Manager" after "Position" is the payee's own job.
    const isJob = !text.endsWith(':') && labels.JOB_LABEL.test(labelOf(neighbour?.left));
    if (labels.OTHER_PARTY_LABEL.test(text)) return !isJob;
    // Text on the same line may go on between "Manager" and the name, but a letterhead's "HR" labels nothing.
    return (
        !neighbour &&
        labels.OTHER_PARTY_WORD.test(text.replace(/^.* : (?=.* :$)/, '')) &&
        !labels.JOB_WORD.test(text) &&
        !labels.PAYEE_LABEL.test(text)
    );
}

/**
 * What the labels `found` for a value in a cell make of it: `{ role, neighbour }`, with the cell that labels it,
 * if any. The role is `payee`, `named` (just "Name" or "No."), `other` (a manager, a contact) or `plain`.
 */
export function roleBy(found, cell, isPayeeLabel, bareLabel) {
    const payee = found.find(({ text }) => isPayeeLabel(text));
    const other = found.find(introducesOther);
    if (payee && !introducesOther(payee)) return { role: 'payee', neighbour: payee.neighbour };
    if (other) return { role: 'other', neighbour: other.neighbour };

    const named = found.find(({ text }) => bareLabel.test(text));
    if (!named) return { role: 'plain' };
    // "Name" under "Approved by" is the approver's.
    const isOthers = labelsAt(named.neighbour ?? cell, 0).some(introducesOther);
    return { role: isOthers ? 'other' : 'named', neighbour: named.neighbour };
}

export const nameRoleAt = (cell, index) =>
    roleBy(labelsAt(cell, index), cell, (label) => labels.PAYEE_LABEL.test(label), labels.BARE_NAME_LABEL);
