export { addPerson, auditRole, newPersonRow, savePerson } from './actions.js';
export {
    audienceIncludes,
    audienceOf,
    checkDepartments,
    fromOldAddress,
    isAmong,
    peopleAmong,
} from './audiences.js';
export { newCodeForAdmin } from './codes.js';
export { addDepartment, departmentNames } from './departments.js';
export { tellOfEveryone, tellStaff } from './events.js';
export { mailBatchFor } from './inviteMail.js';
export { codeOf, endInvite, findInvite, issueInvites, openInvites, spendInvite } from './invites.js';
export { setPhoto } from './photos.js';
export { companyOf, lockRoster, pageOfPeople, personById, readPerson } from './queries.js';
export {
    colleagueOf,
    colleagueSchema,
    employeeSchema,
    picturedColleagueSchema,
    withColleague,
} from './views.js';
