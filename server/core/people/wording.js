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
});
