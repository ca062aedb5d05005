import { forbidden } from '../../platform/errors.js';
import { hasRights } from '../permissions/index.js';
import { say } from './wording.js';

/** Whether the actor is an API token, and one of these rows has rights. A token neither gives rights nor gets at them. */
export const isBeyondToken = (actor, ...people) => Boolean(actor.tokenId) && people.some(hasRights);

export function refuseToken(actor, ...people) {
    if (isBeyondToken(actor, ...people)) throw forbidden(say.notByToken());
}

/** Refuses a token's change of a role, or of the address at which someone with rights gets their codes. */
export function checkMayChange(actor, before, after) {
    if (after.role !== before.role || after.email !== before.email) refuseToken(actor, before, after);
}
