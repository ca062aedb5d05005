import { phrases } from '../../../rules/wording.js';

export const say = phrases('http', {
    unknownField: '"{field}" is not a field of this call.',
    notJson: 'Send this call as JSON.',
});
