export { addPerson, keepAnAdmin, newPersonRow, savePerson } from './actions.js';
export { findAdmin, newCodeForAdmin, newCodeSince } from './codes.js';
export { peopleMoved, tellOfMany, tellOfRoster } from './events.js';
export {
    CODE_ALPHABET,
    codeOf,
    endInvite,
    findInvite,
    issueInvites,
    openInvites,
    spendInvite,
} from './invites.js';
export { auditInvites, auditPerson } from './history.js';
export { deactivate } from './leaving.js';
export { checkPlace, joinGroups } from './moves.js';
export { photoSchema, setPhoto } from './photos.js';
export {
    PEOPLE_SORTS,
    companyOf,
    employeesOf,
    lockRoster,
    matchingWords,
    numberFirst,
    pageOfPeople,
    peopleInScope,
    personById,
    personInScope,
    readPerson,
    updatePerson,
} from './queries.js';
export { checkMayChange, isBeyondToken } from './tokenLimits.js';
export { addUnit, unitNames } from './units.js';
export {
    colleagueOf,
    colleagueSchema,
    employeeSchema,
    picturedColleagueSchema,
    withColleague,
} from './views.js';
export { abilitiesOver } from './abilities.js';
export { numberKeyOf } from './actions.js';
