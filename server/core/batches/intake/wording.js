import { phrases } from '../../../../rules/wording.js';

const ASK = 'Ask for one file for each person.';

export const say = phrases('intake', {
    both: '{first} {second}',

    noNumber: 'The name has no employee number.',
    unclearName: 'The name has numbers or months that cannot be told apart.',
    severalNumbers: 'More than one number in the name could be the employee number.',
    unknownNumber: 'No employee has the number {number}.',
    sharedNumber: 'The number {number} fits {names}.',
    numberAgainstName: 'The name has the number of {numbered} but says {named}.',

    identifies: 'Its text identifies {name}.',
    locked: 'It is locked: with the right password, its text can say whose it is.',
    noText: 'It has no text to say whose it is.',
    damaged: 'This PDF is damaged and cannot be opened.',
    notPdf: 'This file is not a PDF.',
    cropped: `Its pages are cut from larger sheets, so each would carry other people's pages. ${ASK}`,
    uncuttable: `This PDF cannot be split. ${ASK}`,

    zipLocked: 'The ZIP has a password. Unpack it, and send the PDFs.',
    zipEmpty: 'This ZIP is empty.',
    zipDamaged: 'This ZIP is damaged and cannot be opened.',
    damagedInZip: 'This file is damaged inside the ZIP, or packed in an unusual way.',
    largeInZip: 'This file is larger than the limit of {most, number} MB.',
});

export const pastLimit = phrases('intake.limit', {
    files: 'A batch can hold at most {most, number} files. Send them in several batches.',
    bytes: 'A batch can be at most {most, number} MB. Send the files in several batches.',
    inflatedBytes: 'These files unpack to more than the limit of {most, number} MB.',
    splitBytes: 'Split by person, these files come to more than the limit of {most, number} MB.',
    combinedPages: 'A combined PDF can have at most {most, number} pages.',
    scannedPages: 'A batch can have at most {most, number} scanned pages. Send them in several batches.',
});
