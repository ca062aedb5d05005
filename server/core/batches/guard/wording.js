import { phrases } from '../../../../rules/wording.js';

export const say = phrases('guard', {
    namesAnother: 'This document names {name}, and not the person that it is for.',
});
