import { phrases } from '../../../rules/wording.js';

export const say = phrases('roster', {
    missingColumns: 'This file has no column titled {titles}. Add what is missing and try again.',
    leftOut: 'Left out: the status is "{status}".',
    shortened: 'The spreadsheet shortened the number to {number}. Format it as text.',
    unknownRole: 'The role is one of employee, hr, admin.',
    deactivated: '{name} is deactivated. Reactivate them under People.',
    isAdmin: "{name} is an admin. Change an admin's role under People.",
    numberOfAnother: 'The employee number {number} belongs to {name}.',
    emailOfAnother: '{email} belongs to {name}, number {number}.',
    numberRepeated: 'The employee number {number} is also in row {row}.',
    emailRepeated: '{email} is also in row {row}.',
    overtaken: 'Someone changed this person during the import. Import the file again.',
    imported:
        'Imported a roster: {added, plural, one {# person} other {# people}} added, {updated, number} updated',
    codesExported: 'Exported {count, plural, one {# invite code} other {# invite codes}}',
});
