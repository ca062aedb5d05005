import { phrases } from '../../../rules/wording.js';

export const say = phrases('database', {
    idInUse: 'That id is already in use.',
    badCursor: 'That cursor is not valid. Start again from the first page.',
});
