/** How each standing looks. `advice` says what would help someone who is missing for that reason. */
export const STANDING_LOOKS = {
    never_signed_in: {
        icon: 'user-clock',
        tone: 'error',
        short: 'Never signed in',
        advice: 'They have not used their invite yet',
    },
    not_online: {
        icon: 'plane',
        tone: 'warning',
        short: 'Not online',
        advice: 'As of last midnight. Try their manager',
    },
    not_seen: {
        icon: 'eye-slash',
        tone: 'violet',
        short: 'Not seen',
        advice: 'A reminder in the app may be enough',
    },
    not_confirmed: { icon: 'eye', tone: 'info', short: 'Not confirmed', advice: 'It was on their screen' },
    seen: { icon: 'check', tone: 'success', short: 'Seen' },
    confirmed: { icon: 'check', tone: 'success', short: 'Confirmed' },
    moved: { icon: 'exchange-alt', tone: 'cyan', short: 'Moved' },
    left: { icon: 'door-open', tone: 'cyan', short: 'Left' },
};

/** What became of a subject that is no longer out. */
export const STATE_LABELS = { paused: 'Hidden', deleted: 'Deleted', recalled: 'Recalled' };

export const SUBJECT_LOOKS = {
    post: { icon: 'bullhorn', tone: 'primary' },
    document: { icon: 'file-alt', tone: 'info' },
};
