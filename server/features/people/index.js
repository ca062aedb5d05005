export { addPerson } from './actions.js';
export { audienceIncludes, audienceOf, checkDepartments, isAmong, peopleAmong } from './audiences.js';
export { findInvite, issueInvite, shownInviteCode, spendInvite } from './invites.js';
export { companyOf, listPeople, personById, readPerson } from './queries.js';
export {
    colleagueOf,
    colleagueSchema,
    employeeSchema,
    picturedColleagueSchema,
    withColleague,
} from './views.js';
