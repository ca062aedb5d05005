import { phrases } from '../../../rules/wording.js';

export const say = phrases('question', {
    needsMustRead: 'Only a must-read can have questions.',
    notWhenUrgent: 'An urgent notice cannot have questions.',
    changed: 'This has changed. Read the new version and confirm again.',
    unanswered: 'Answer each question to confirm this.',
    wrong: '{count, plural, one {The answer to question {numbers} is not right.} other {The answers to questions {numbers} are not right.}} Read the announcement again.',
    answered: '{count, plural, one {Answered # question rightly} other {Answered # questions rightly}}',
});
