import { phrases } from '../../../rules/wording.js';

export const say = phrases('batch', {
    gone: 'This batch is not available.',
    fileGone: 'This file is not available.',
    personGone: 'This person is not available.',
    isRecalled: 'This batch has been recalled.',
    isPublished: 'This batch has been published. Recall it instead.',
    tooLateToSchedule: 'This batch has been published, so it cannot be scheduled.',
    timePassed: 'That time has passed. Choose a later one.',
    rightEnded: 'You may no longer send this batch.',
    pastScope: 'This batch reached people whom you are not responsible for. Ask HR to recall it.',
    uploadGone: 'A file is missing or already in use. Upload it again.',
    notWaiting: 'That file is not waiting in this batch.',
    alreadySent: '{name} has been sent. Recall it to take it back.',
    chooseEmployee: 'Choose the employee for {name}.',
    chooseMonth: 'Choose the year and month of {name}.',
    noConflict: '{name} has no other file to replace or join. Assign or discard it.',
    stopped: 'A batch was not sent',
    stoppedWhy: '{name} can no longer send it. Review it and publish it yourself.',
});

/** Why an entry waits. `period` is `none` in a batch that is not monthly. */
export const reasons = phrases('batch.reason', {
    removed: 'This file was removed while the batch ran. Upload it again.',
    outsideScope: 'It is for someone whom the sender is not responsible for.',
    anotherOwner: 'It seems to belong to {presumed}, not to {chosen}.',
    repeat: 'The same file as {name}.',
    rivalChanged: 'What it was to replace has changed since. Choose which one it replaces.',
    severalSent:
        '{period, select, none {They have several documents with this title.} other {There are several payslips for {period}.}} Choose which one it replaces.',
    oneSent:
        '{period, select, none {They already have a document with this title.} other {There is already a payslip for {period}.}}',
    oneInBatch:
        '{period, select, none {This batch has another file for them: {name}.} other {This batch has another file for {period}: {name}.}}',
});

/** What the files that are held for one cause have in common. */
export const causes = phrases('batch.cause', {
    outsideScope: 'For someone outside the sender’s sites and departments',
    anotherOwner: 'Assigned to someone whom the file does not name',
    unrecorded: 'Held for other reasons',
});

export const lines = phrases('batch.audit', {
    published:
        '{item, select, document {Published a batch of documents} other {{period, select, none {Published a batch of payslips} other {Published a batch of payslips for {period}}}}}',
    scheduled:
        '{item, select, document {Scheduled a batch of documents} other {{period, select, none {Scheduled a batch of payslips} other {Scheduled a batch of payslips for {period}}}}}',
    unscheduled:
        '{item, select, document {Cancelled the schedule of a batch of documents} other {{period, select, none {Cancelled the schedule of a batch of payslips} other {Cancelled the schedule of a batch of payslips for {period}}}}}',
    recalled:
        '{item, select, document {Recalled a batch of documents} other {{period, select, none {Recalled a batch of payslips} other {Recalled a batch of payslips for {period}}}}}',
    released: 'Assigned the held file {name} to {owner}',
    opened: '{item, select, document {Opened {name} in a document batch} other {Opened {name} in a payslip batch}}',
});

const { month } = phrases('batch', { month: '{period, date, month}' });

/** The month of a batch, an entry or a payslip as `YYYY-MM`, or `none`. */
export const periodOf = ({ year, month: number }) =>
    year ? `${year}-${String(number).padStart(2, '0')}` : 'none';

/** The same, as the `period` of a phrase. */
export const monthOf = (dated) => (dated.year ? month({ period: periodOf(dated) }) : 'none');
