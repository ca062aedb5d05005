export { addPerson, newPersonRow, savePerson } from './actions.js';
export { newCodeForAdmin } from './codes.js';
export { peopleMoved, tellOfMany, tellOfRoster } from './events.js';
export { codeOf, endInvite, findInvite, issueInvites, openInvites, spendInvite } from './invites.js';
export { auditInvites } from './history.js';
export { setPhoto } from './photos.js';
export {
    PEOPLE_SORTS,
    companyOf,
    lockRoster,
    matchingWords,
    numberFirst,
    pageOfPeople,
    peopleInScope,
    personById,
    personInScope,
    readPerson,
} from './queries.js';
export { addUnit, unitNames } from './units.js';
export {
    colleagueOf,
    colleagueSchema,
    employeeSchema,
    picturedColleagueSchema,
    withColleague,
} from './views.js';
export { abilitiesOver } from './abilities.js';
