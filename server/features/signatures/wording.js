import { phrases } from '../../../rules/wording.js';

export const say = phrases('signature', {
    gone: 'This signature is not available.',
    notAsked: 'This document does not ask for a signature.',
    notYours: 'Only someone whom this document is for can sign it.',
    outdated: 'This has changed. Read the new version and sign that.',
    tapIsNotEnough: 'This document needs your signature. Open it and choose Sign.',
    tellingIsNotEnough: 'This document needs each person’s own signature. Telling them does not settle it.',
    hasSigned: 'You have already signed this version.',
    isDeclined: 'Only a signed document can be countersigned.',
    notManager: 'Only HR can countersign.',
    isOwn: 'You cannot countersign your own signature.',
    isCountersigned: 'This has already been countersigned.',
    isSigned: 'A signed document cannot be recalled or deleted. Upload a new version to supersede it.',
    wasConfirmed:
        'Some people have confirmed this version without signing. Upload a new version to ask for signatures.',

    locked: 'This PDF cannot be signed: it is protected by a password. Save it without protection.',
    sealed: 'This PDF cannot be signed: it already has a digital signature, which another page would break.',
    dynamicForm: 'This PDF cannot be signed: it is an XFA form. Print it to a plain PDF.',
    damaged: 'This PDF cannot be signed: it is damaged. Export it again, or print it to a new PDF.',
    tooLarge: 'This PDF cannot be signed: it is over {megabytes, number} MB.',

    remark: '{kind, select, signed {Signed} countersigned {Countersigned} other {Declined to sign}}',
    declinedNotice: '{name} declined to sign',
    countersignedNotice: 'Your document has been countersigned',
    countersigned: 'Countersigned “{title}”, which {name} had signed',
    opened: 'Opened “{title}” as {name} signed it',
    fileName: '{title} - signed',
    folder: 'Signed',
    holding: 'Signatures',
});

export const printed = phrases('evidence', {
    title: 'Evidence of signature',
    company: 'Company',
    document: 'Document',
    version: 'Version',
    hash: 'SHA-256 of the original',
    asked: 'Signature asked for',
    timeZone: 'Times are in',
    heading: '{kind, select, signed {Signed by {name}} other {Countersigned by {name}}}',
    number: 'Employee number',
    email: 'E-mail',
    when: 'When',
    typed: 'Name as typed',
    identified: 'Identified by',
    byPassword: 'Their own account, and its password entered again to sign',
    caution: 'Caution',
    newCode:
        'An admin gave this account a new code at {time}, after the signature was asked for. Whoever held that code could choose a new password.',
    explanation:
        'The pages before this one are the original, unchanged. This file is sealed with the company’s certificate, so a PDF reader shows any later change. This is a simple electronic signature, not a qualified one. Times come from the clock of the company’s server.',
    footer: 'Signature {id}',
});
