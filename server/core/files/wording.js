import { phrases } from '../../../rules/wording.js';

export const say = phrases('file', {
    notForm: 'Send the file as multipart/form-data.',
    lateField: 'Send "{field}" before the file.',
    noFile: 'The upload has no file.',
    tooMany: 'Send at most {most, plural, one {# file} other {# files}} in one call.',
    cutOff: 'The upload did not arrive whole. Send it again.',
    gone: 'This file is not available.',
    linkExpired: 'This link has expired. Open or download the file again.',
    nothingToZip: 'There are no files to download.',
    zipped: 'Downloaded {name}.zip ({count, plural, one {# file} other {# files}})',
});
