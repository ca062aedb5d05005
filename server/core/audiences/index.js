export { audienceInScope, audienceIncludes, inAudience, memberTest } from './access.js';
export { addressTest, addresseesOf, audienceAndHolders, peopleIn } from './addresses.js';
export { checkAudience, checkIds, extentOf } from './extent.js';
export { groupIdsOf, joinedGroupIds } from './groups.js';
export { loadAudience, saveAudience } from './store.js';
export { AUDIENCE_LISTS } from './access.js';
