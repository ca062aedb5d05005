import { phrases } from '../../../rules/wording.js';

export const say = phrases('request', {
    gone: 'This request is not available.',
    linkGone: 'This linked item is not available.',
    notYourMove: 'HR decides on a request, and only its author can cancel it.',
    ownDecision: 'Someone else has to decide on your own request.',
    wrongMove:
        '{from, select, open {This request is open, so it cannot be given that status.} in_progress {This request is in progress, so it cannot be given that status.} approved {This request is approved, so it cannot be given that status.} rejected {This request is rejected, so it cannot be given that status.} done {This request is done, so its status cannot change.} other {This request is cancelled, so its status cannot change.}}',
    sameStatus:
        '{from, select, open {This request is already open.} in_progress {This request is already in progress.} approved {This request is already approved.} rejected {This request is already rejected.} done {This request is already done.} other {This request is already cancelled.}}',
    notYoursToAssign: 'Only HR can assign a request.',
    wrongAssignee: 'A request can only be assigned to someone who can decide on it.',
    threadFull: 'This thread is full. Carry on in a new request.',

    sent: 'New request from {name}: {title}',
    moved: '{status, select, in_progress {In progress: {title}} approved {Approved: {title}} rejected {Rejected: {title}} other {Cancelled: {title}}}',
    done: '{outcome, select, approved {Approved and done: {title}} other {Rejected and closed: {title}}}',
    assigned: 'Assigned to you: {title}',
    message: 'New message: {title}',
    returned: 'Back in the queue: {title}',
    returnedWhy: '{name} can no longer work on this request.',
});
