import { phrases } from '../../../rules/wording.js';

export const say = phrases('language', {
    unknown: 'This server’s languages are {codes}.',
    absent: 'This language is not available.',
});
