import { phrases } from '../../../rules/wording.js';

export const say = phrases('people', {
    unitNameTaken:
        '{kind, select, site {There is already a site named {name}.} group {There is already a group named {name}.} other {There is already a department named {name}.}}',
    unitNotEmpty:
        '{kind, select, site {Move its people to another site first.} other {Move its people to another department first.}}',
    addedAndRemoved: 'A group cannot be both added and removed.',
    numberTaken: 'Someone already has the employee number {value}.',
    emailTaken: 'Someone already has the e-mail address {value}.',
    lastAdmin: 'This is the last admin. Make someone else an admin first.',
    grantsForEmployees: 'HR and admins already have every right. Make this person an employee first.',
    noRightsForLeavers: 'Someone who has left holds no rights.',
    filesAfterLeaving: 'The last day for files needs a leaving day, and cannot come before it.',
    noAddress: 'This person has no e-mail address.',
    notByToken: 'An API token cannot give rights, or change how someone with rights signs in.',
    noMail: 'This server sends no e-mail.',
    reactivateFirst: 'Reactivate this person first.',
    noSuchAdmin: 'No current admin has the address {email}.',
    severalAdmins: 'Several companies have this admin. Give --company as one of {choices}.',
    gone: '{kind, select, department {This department is not available.} site {This site is not available.} group {This group is not available.} other {This person is not available.}}',

    invited:
        '{role, select, admin {Invited {name} as an admin} hr {Invited {name} as HR} other {Invited {name}}}',
    renamed: 'Changed the name of {from} to {to}',
    numberChanged: 'Changed the employee number of {name} from {from} to {to}',
    emailChanged: 'Changed the e-mail address of {name} from {from} to {to}',
    roleChanged: 'Changed the role of {name} from {from} to {to}',
    departmentChanged: 'Changed the department of {name} from {from} to {to}',
    siteChanged: 'Changed the site of {name} from {from} to {to}',
    grantsChanged: 'Changed the rights of {name}. Before: {from}. Now: {to}',
    grant: '{scope, select, sites {{right} (at {sites})} departments {{right} (in {departments})} sites_departments {{right} (in {departments} at {sites})} other {{right} (whole company)}}',
    right: '{permission, select, announce {announcements} documents {documents} payslips {payslips} other {requests}}',
    role: '{role, select, admin {admin} hr {HR} other {employee}}',
    noUnit: 'none',
    leavingDayChanged: 'Changed the leaving day of {name} from {from} to {to}',
    filesDayChanged: 'Changed the last day for the files of {name} from {from} to {to}',
    left: 'Limited {name} to their own files, since they have left',
    day: '{day, date, day}',
    deactivated: 'Deactivated {name}',
    reactivated: 'Reactivated {name}',
    codeGiven:
        '{how, select, mail {Gave {name} a new code by e-mail} command {Gave {name} a new code from the command line} other {Gave {name} a new code on screen}}',
    photoReplaced: 'Replaced the photo of {name}',
});
