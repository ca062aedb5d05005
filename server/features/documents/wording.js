import { lookUp, phrases } from '../../../rules/wording.js';

export const say = phrases('document', {
    gone: 'This document is not available.',
    noPerson: 'This person is not available.',
    notYours: 'This document reaches people outside the sites and departments that you are responsible for.',
    isRecalled: 'This document has been recalled.',
    isPersonal: 'A personal document cannot be shared with others.',
    namesColleague: 'Page {page} of this file names {name}, and nothing in it names its recipient.',
    namesAnother: 'This file names another employee, and not its recipient.',
    noCategory: 'This category is not available.',
    categoriesAreShared: 'Categories belong to the whole company. Ask HR to change them.',
    categoryNameTaken: 'There is already a category named {name}.',
    tooManyCategories: 'A company can have at most {most, number} categories of its own.',

    category:
        '{category, select, contract {Contracts} policy {Policies} certificate {Certificates} other {Other}}',
    ownCategory: '{name}',
    shared: '{version, plural, =1 {the document "{title}"} other {version # of the document "{title}"}}',
    personal:
        '{version, plural, =1 {the document "{title}" of {owner}} other {version # of the document "{title}" of {owner}}}',
    sent: 'Sent {document}',
    edited: 'Edited {document}',
    uploaded: 'Uploaded {document}',
    sentDespiteName: 'Sent {document}, confirming that it is theirs although it names someone else',
    opened: '{via, select, archive {Downloaded {document} in a ZIP} offline {Opened {document} while offline} other {Opened {document}}}',
    recalled: 'Recalled {document}',
    deletedShared: 'Deleted a shared document',
    deletedPersonal: 'Deleted a document of {owner}',

    expires: '{days, plural, =0 {Expires today} =1 {Expires tomorrow} other {Expires in # days}}',
    titleAndOwner: '{title} · {owner}',
    payslipsFolder: 'Payslips',
    zipName: '{owner} - documents and payslips',
});

/** The `title` and `owner` parameters of a phrase about a document. */
export const namesOf = ({ id, employeeId }) => ({
    title: lookUp('document', id),
    ...(employeeId && { owner: lookUp('person', employeeId) }),
});

/** A document as the audit log names it. */
export const describe = (document) =>
    say[document.employeeId ? 'personal' : 'shared']({ ...namesOf(document), version: document.version });
