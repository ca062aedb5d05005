import { phrases } from '../../../rules/wording.js';

export const say = phrases('http', {
    unknownField: '"{field}" is not a field of this call.',
    badField: '{field}: {fault}',
    notJson: 'Send this call as JSON.',
    unavailable: 'The server is unavailable for a moment. Try again.',
    duplicate: 'This already exists.',
    diskFull: "The server's disk is full, so nothing was saved. Tell your admin.",
    serverFault: 'Something went wrong on the server. Try again.',
    noAddress: 'This address is not available.',
    noFile: 'This file is not available.',
    noItem: 'This item is not available.',
    badRange: 'That range is outside the file.',
    tooManyCalls: 'Too many calls. Try again in a minute.',
});
