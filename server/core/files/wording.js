import { phrases } from '../../../rules/wording.js';

export const say = phrases('file', {
    notForm: 'Send the file as multipart/form-data.',
    lateField: 'Send "{field}" before the file.',
    noFile: 'The upload has no file.',
    tooMany: 'Send at most {most, plural, one {# file} other {# files}} in one call.',
    cutOff: 'The upload did not arrive whole. Send it again.',
    empty: 'This file is empty.',
    wrongKind:
        '{purpose, select, media {This file is not a photo, or an MP4 or MOV video.} photo {This file is not a photo.} document {This file is not a PDF.} attachment {This file is not a PDF, photo, spreadsheet, Word or text file.} other {This file is not a CSV, XLSX or ZIP file.}}',
    tooLarge: 'This file is larger than the limit of {most} MB.',
    quotaToday:
        'You can upload {most, number} MB in 24 hours, and this file would pass that. Try again tomorrow.',
    quotaInAll:
        'Your files would pass the limit of {most, number} MB. Delete old posts with videos to make room.',
    damagedPdf: 'This PDF is cut short or damaged. Export it again.',
    damagedPhoto: 'This photo is damaged and cannot be read.',
    tooManyPixels: 'Photos can be at most {most} megapixels.',
    tooHeavyPhoto: 'This photo is too large to read in its format. Save it smaller, or as an ordinary JPEG.',
    damagedVideo: 'This video is damaged and cannot be read.',
    noVideo: 'This file has no video in it.',
    unplayable: 'This video cannot be played on phones. Save it as an MP4 with H.264 and AAC.',
    unclaimable: 'A file is missing, already in use or of the wrong kind. Upload it again.',
    gone: 'This file is not available.',
    linkExpired: 'This link has expired. Open or download the file again.',
    nothingToZip: 'There are no files to download.',
    zipped: 'Downloaded {name}.zip ({count, plural, one {# file} other {# files}})',
    noPurpose: 'Send "purpose" before the file, as one of {purposes}.',
});
