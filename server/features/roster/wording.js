import { phrases } from '../../../rules/wording.js';

export const say = phrases('roster', {
    missingColumns: 'Say which columns hold the employee number and the name.',
    noSuchColumn: 'This file has no column titled "{title}".',
    oneColumn: 'Only one column can be taken for {field}.',
    goneByStatus: '{title} is "{value}".',
    goneByDay: 'The leaving date, {value}, has passed.',
    leftOut: '{reason} If they still work here, correct the file.',
    stillActive: '{reason} {name} still has access, until you deactivate them.',
    unknownStatus: '{title} is "{value}". Say whether that means they work here.',
    unclearDay: 'The leaving date "{value}" is not clear. Write it as YYYY-MM-DD.',
    notAName: '"{name}" is not a name. Remove the row, or choose another column for names.',
    mendRow: '{fault} Correct the row and import the file again.',
    shortened: 'The spreadsheet shortened the number to {number}. Format it as text.',
    deactivated: '{name} is deactivated. Reactivate them under People.',
    hasLeft: '{name} has left. Change their leaving day under People.',
    daysClash: '{name} can fetch files only until an earlier day. Change their leaving day under People.',
    hasRights: '{name} has rights over others. Change their address under People.',
    numberOfAnother:
        'The employee number {number} belongs to {name}. Confirm that this is the same person, or correct the number.',
    emailOfAnother: '{email} belongs to {name}, number {number}. Correct the number or the address.',
    numberRepeated: 'The employee number {number} is also in row {row}. Remove or correct one of them.',
    emailRepeated: '{email} is also in row {row}. Remove or correct one of them.',
    overtaken: 'Someone changed this person during the import. Import the file again.',
    notLeaving:
        'Only those whom the file lacks or marks as gone can be deactivated here. Choose the file again.',
    imported:
        'Imported a roster: {added, plural, one {# person} other {# people}} added, {updated, number} updated',
    codesExported: 'Exported {count, plural, one {# invite code} other {# invite codes}}',
    codesFile: 'Invite codes',
});

export const codeTitle = phrases('rosterCodes', {
    employeeNumber: 'Employee number',
    fullName: 'Name',
    email: 'E-mail',
    code: 'Code',
    link: 'Link',
    siteName: 'Site',
    departmentName: 'Department',
});

export const letter = phrases('welcomeLetter', {
    fileName: 'Welcome letters',
    number: 'Employee number: {number}',
    opening: 'Welcome. {company} shares its news, your payslips and your documents with you on HR Hub.',
    scan: "1. Point your phone's camera at the QR code, or open {address} and type the code.",
    scanToSignIn: "1. Point your phone's camera at the QR code, or open {address}",
    choosePassword: '2. Choose a password.',
    havePassword:
        '2. Use the password that you chose. If you have forgotten it, ask an admin for a new code.',
    signIn: '3. From now on, sign in with your employee number, {number}, and your password.',
    secret: 'This code is yours alone: do not show it to anyone. It works once, until {day, date, day}.',
    inTheApp: 'In the phone app, the server is {origin}',
    noOne: 'There is no one to write to with these choices.',
    tooMany: 'At most {most, number} letters can be made at once. Choose a site or a department.',
    made: 'Made {count, plural, one {# welcome letter} other {# welcome letters}}',
    downloaded: 'Downloaded {count, plural, one {# welcome letter} other {# welcome letters}}',
});
