import { phrases } from '../../../rules/wording.js';

export const say = phrases('personalData', {
    noPerson: 'This person is not available.',
    unknownKind: 'No retention period can be set for that.',
    notDue: 'What was chosen of {name} is no longer due to be erased.',
    deactivateFirst: 'Deactivate this person first.',
    onHold: 'This person is on hold, so nothing of theirs can be erased.',
    stillRequired: 'These must still be kept: {kinds}.',
    otherName: 'That is not the name of this person.',

    periodSet: 'Set the retention period of {kind} to {months, plural, one {# month} other {# months}}',
    periodRemoved: 'Removed the retention period of {kind}',
    dueErased: 'Erased what had fallen due of {name}: {kind}',
    held: 'Put a hold on {name}',
    released: 'Lifted the hold on {name}',
    erased: 'Erased a person',

    exportTitle: 'Personal data of {name}',
    exportNote: 'The file data.json has the same in full. Times are in the zone {timeZone}.',
    when: 'When',
    what: 'What',
});
