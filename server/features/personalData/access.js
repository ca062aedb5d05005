import { FORMER_STATUSES } from '../../../rules/people.js';
import { GRANTABLE } from '../../../rules/permissions.js';
import { WHOLE_COMPANY, can } from '../../core/permissions/index.js';

// It takes every right that opens some part of it.
const NEEDED = [...GRANTABLE, 'moderate', 'climate'];

/** Who downloads all that is held about a person: they themselves, and HR once they have left. */
export const mayExport = (viewer, person) =>
    viewer.id === person.id ||
    (FORMER_STATUSES.includes(person.status) &&
        NEEDED.every((permission) => can(viewer, permission, WHOLE_COMPANY)));
