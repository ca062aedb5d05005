export {
    ANY_SCOPE,
    WHOLE_COMPANY,
    can,
    hasRights,
    inScope,
    ownerInScope,
    permissionsOf,
    placeOf,
    scopesOf,
} from './access.js';
export { holdersOf } from './holders.js';
export { preparedFor } from './preparedFor.js';
export { CURRENT_STATUSES, FORMER_STATUSES } from './statuses.js';
