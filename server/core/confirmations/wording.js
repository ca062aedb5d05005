import { phrases } from '../../../rules/wording.js';

export const say = phrases('confirmation', {
    gone: '{subjectType, select, post {This announcement is not available.} other {This document is not available.}}',
    noPerson: 'This person is not available.',
    dueWithoutAsking: 'Only a must-read can have a due date.',
    duePast: 'The due date cannot be in the past, or before this goes out.',
    notAsked: 'This does not need confirming.',
    whichVersion: 'Say which version was read.',
    noVersion: 'That version does not exist.',
    outdated: 'This has changed. Read the new version and confirm again.',
    withdrawn: 'This has been withdrawn, so no one can be reminded of it.',

    untitled: 'New announcement',
    announcement: '{asks, select, true {Must read: {title}} other {{title}}}',
    urgent: 'Urgent: {title}',
    newDocument: '{asks, select, true {New document to confirm} other {New document}}',
    newVersion: '{asks, select, true {New version to confirm} other {New version}}',
    pleaseConfirm: '{asks, select, true {Please confirm this document} other {Document}}',
    reminder: 'Reminder: {title}',
    sentYou: '{company} has sent you “{title}”. {request}',
    read: 'Please read this.',
    confirm: 'Please read and confirm this.',
    confirmBy: 'Please read and confirm this by {due, date, day}.',

    exportName: 'Reach - {title}',
    exported: 'Exported the reach of “{title}”',
});

export const printed = phrases('certificate', {
    title: 'Certificate of confirmations',
    fileName: 'Confirmations - {name}',
    company: 'Company',
    subject: '{subjectType, select, post {Announcement} other {Document}}',
    person: 'Person',
    number: 'Number',
    state: 'State',
    states: '{state, select, paused {Hidden from its readers} deleted {Deleted, and kept for the record} recalled {Recalled: its files are erased} other {Published}}',
    issued: 'Issued',
    issuedBy: '{time} by {name}',
    timeZone: 'Times are in',
    latestLine: 'Latest line',
    latestHash: 'Latest hash',
    footer: 'Line {number} of the record: {hash}',
    explanation:
        'Each confirmation is a numbered line of the company’s record, chained by hash to the line before it. The command “hr-hub verify --hash” with the latest hash shows that none has been changed or removed since.',
    limited: 'The issuer’s rights are limited, and this lists only what they may see.',
    none: 'Nothing has been confirmed.',
    version: 'Version',
    versionHeading: 'Version {version}: {count, plural, one {# confirmation} other {# confirmations}}',
    translation: 'Translation',
    versionTitle: 'Title',
    file: 'File',
    erasedFile: 'Erased',
    fileHash: 'File’s SHA-256',
    contentHash: 'Content hash',
    name: 'Name',
    confirmed: 'Confirmed',
    recorded: 'Recorded',
    otherLines: 'Also in the record, and not counted as confirmations',
    day: 'Day',
    signature: 'Signature',
    line: 'Line',
    remark: 'Remark',
    remarks: '{first}\n{second}',
    carried: 'Made before the record began',
    downloaded: 'Downloaded the certificate of confirmations of {name}',
    opened: 'Opened a file that is kept for the record of “{title}”',
});

export const inPerson = phrases('inPerson', {
    withdrawn: 'This has been withdrawn, so no one can be told of it.',
    notYours: 'Someone you chose is not in the audience, or is not among your people.',
    outdated: 'This has changed since. People must be told the new version.',
    badDay: 'Choose a day from {first, date, day} to today.',
    noOne: 'None of these people is missing. You cannot record yourself.',
    told: '{hasSheet, select, true {Told in person on {day, date, day}. Recorded by {name}, with a signed sheet} other {Told in person on {day, date, day}. Recorded by {name}}}',
    untold: '“Told in person” was taken back by {name}',
    toldAudit: 'Recorded {count, plural, one {# person} other {# people}} as told in person of “{title}”',
    untoldAudit:
        'Took back that {count, plural, one {# person was} other {# people were}} told in person of “{title}”',

    posterName: 'Poster - {title}',
    scan: 'Scan the code with your phone and sign in to HR Hub.',
    version: 'Version {version}',
    sheetName: 'Sign-off sheet - {title}',
    sheetTitle: 'Sign-off sheet',
    declaration: 'By signing, I state that I have been told this in person.',
    noUnit: '{by, select, site {No site} group {In no group} other {No department}}',
    noneMissing: 'No one is missing.',
    printedSheet: 'Printed the sign-off sheet of “{title}”',
});

export const column = phrases('reachColumn', {
    number: 'Employee number',
    name: 'Name',
    email: 'E-mail',
    department: 'Department',
    site: 'Site',
    told: 'Told in person',
    status: 'Status',
    seen: 'First seen ({timeZone})',
    confirmed: 'Confirmed ({timeZone})',
    confirmedVersion: 'Confirmed version',
    confirmedEarlier: 'Earlier version confirmed ({timeZone})',
    earlierVersion: 'Earlier version',
    currentVersion: 'Current version',
});

/** What HR asks of a reader. */
export function requestOf({ requiresAck, ackDueDay }) {
    if (!requiresAck) return say.read();
    return ackDueDay ? say.confirmBy({ due: ackDueDay }) : say.confirm();
}
