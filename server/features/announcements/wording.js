import { phrases } from '../../../rules/wording.js';

export const say = phrases('announcement', {
    notAllowed: 'You are not allowed to publish announcements.',
    notYours: 'This announcement is not yours to manage.',
    kindIsFixed: 'A post cannot become an announcement, nor the other way round.',
    needsKind: 'Only an announcement can have a title, an audience, a pin or a schedule. Set isAnnouncement.',
    wouldReachAll: 'This would send it to everyone. If you mean that, also set audienceDeptIds to null.',
    alreadyOut: 'This announcement has already gone out.',
    tooManyPins: 'At most {most} announcements can be pinned. Unpin one first.',
    pinEndsTooSoon: 'The pin must end in the future, and after the announcement goes out.',
    notPinned: 'One of these is no longer pinned.',
    versionGone: 'This version is not available.',
    scheduled: 'Scheduled an announcement: {name}',
    unscheduled: 'Moved a scheduled announcement to the drafts: {name}',
    published: 'Published an announcement: {name}',
    edited: 'Edited an announcement: {name}',
    readdressed: 'Edited an announcement and changed its audience: {name}',
    deleted: 'Deleted an announcement by {author}',
});
