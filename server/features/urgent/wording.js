import { phrases } from '../../../rules/wording.js';

export const say = phrases('urgent', {
    needsUrgent: 'Only an urgent notice can have a roll call.',
    staysUrgent: 'An urgent notice that has gone out is ended with the all-clear.',
    noEndDate: 'An urgent notice has no end date. It is ended with the all-clear.',
    isOver: 'The all-clear has been given. Send a new urgent notice.',
    notUrgent: 'This is not an urgent notice that has gone out.',
    notYours: 'Only those who manage this notice can end it.',
    noRollCall: 'This has no roll call.',
    whichAnswer: 'Say whether you are safe or need help.',
    notOnBoard: 'Someone chosen is not in this roll call.',

    needsHelp: '{name} needs help',
    allClear: 'All clear: {title}',
    gaveAllClear: '{company} has given the all-clear for “{title}”.',
    markedSafe: 'Marked {count, plural, one {# person} other {# people}} safe in “{title}”',
    printedList: 'Printed the roll call of “{title}”',

    rollCall: 'Roll call',
    fileName: 'Roll call - {title}',
    tally: 'Need help: {help, number}. No answer: {waiting, number}. Safe: {safe, number}.',
    printedAt: 'As of {time}',
    standing: '{standing, select, help {Needs help} safe {Safe} other {No answer}}',
    noSite: 'No site',
    name: 'Name',
    number: 'Number',
    phone: 'Phone',
    notes: 'Notes',
    answers: 'Answers to roll calls',
});
