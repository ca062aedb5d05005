import { phrases } from '../../../rules/wording.js';

export const say = phrases('mood', {
    early: 'A mood cannot be logged for a day that has not begun.',
    late: 'A mood can be logged at most {days, plural, one {# day} other {# days}} late.',
    dayNotBegun: 'That day has not begun.',
});
