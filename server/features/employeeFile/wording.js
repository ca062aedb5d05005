import { lookUp, phrases } from '../../../rules/wording.js';

export const say = phrases('collecting', {
    gone: 'This document is no longer asked for.',
    submissionGone: 'This document is not available.',
    attachmentGone: 'This attachment is not available.',
    notYours: 'This document reaches people outside the sites and departments that you are responsible for.',
    notAsked: 'This document is not asked of you.',
    hasLeft: 'This person has left the company.',
    stillWaiting: 'Accept or return what has been sent first.',
    notWaiting: 'This has already been accepted, returned or replaced.',
    ownDocument: 'A colleague in HR checks your own documents.',
    hasExpired: 'That expiry date has passed. Send a document that is still valid.',
    notPages: '{name} is not a PDF or a photo.',
    locked: '{name} needs a password. Send a copy without one, or photograph its pages.',
    damaged: '{name} is damaged and cannot be opened.',
    tooLarge: 'Together these files are larger than the limit of {most} MB.',
    notTheirs: 'Choose a document from the file of the person who sent this request.',

    askedNotice: 'HR asks you for a document',
    renewalNotice: 'Please send a renewed document',
    returnedNotice: 'HR returned your document',
    sentNotice: 'A document to check',
    title: '{title}',
    titleAndOwner: '{title} · {owner}',

    askedOne: 'Asked {owner} for the document "{title}"',
    askedMany: 'Asked several people for the document "{title}"',
    stopped: 'Stopped asking for a document',
    accepted: 'Accepted the document "{title}" of {owner}',
    returned: 'Returned the document "{title}" to {owner}',
    filed: 'Saved an attachment as the document "{title}" of {owner}',
    answered: 'Answered a request with the document "{title}" of {owner}',
    exported: 'Exported the table of required documents',

    fileName: 'Required documents',
    number: 'Number',
    name: 'Name',
    department: 'Department',
    site: 'Site',
    document: 'Document',
    status: 'Status',
    expiresOn: 'Expires on',
    dueDay: 'Due',
    standing:
        '{standing, select, valid {Valid} expiring {Expiring} expired {Expired} waiting {Waiting} other {Missing}}',

    requestsHeld: 'Documents asked for',
    submissionsHeld: 'Documents sent to HR',
});

/** The `title` and `owner` parameters of a phrase about a request. */
export const namesOf = (requestId, employeeId) => ({
    title: lookUp('documentRequest', requestId),
    ...(employeeId && { owner: lookUp('person', employeeId) }),
});
