import { t, worded } from '../../i18n';

/** How each standing looks. `advice` says what would help someone who is missing for that reason. */
export const STANDING_LOOKS = worded(() => ({
    never_signed_in: {
        icon: 'user-clock',
        tone: 'error',
        short: t('Never signed in'),
        advice: t('They have not used their invite yet'),
    },
    not_online: {
        icon: 'plane',
        tone: 'warning',
        short: t('Not online'),
        advice: t('As of last midnight. Try their manager'),
    },
    not_seen: {
        icon: 'eye-slash',
        tone: 'violet',
        short: t('Not seen'),
        advice: t('A reminder in the app may be enough'),
    },
    not_confirmed: {
        icon: 'eye',
        tone: 'info',
        short: t('Not confirmed'),
        advice: t('It was on their screen'),
    },
    told: { icon: 'comments', tone: 'cyan', short: t('Told in person') },
    seen: { icon: 'check', tone: 'success', short: t('Seen') },
    confirmed: { icon: 'check', tone: 'success', short: t('Confirmed') },
    moved: { icon: 'exchange-alt', tone: 'cyan', short: t('Moved') },
    left: { icon: 'door-open', tone: 'cyan', short: t('Left [the company]') },
}));

/** What became of a subject that is no longer out. */
export const STATE_LABELS = worded(() => ({
    paused: t('Hidden'),
    deleted: t('Deleted'),
    recalled: t('Recalled'),
}));

export const SUBJECT_LOOKS = {
    post: { icon: 'bullhorn', tone: 'primary' },
    document: { icon: 'file-alt', tone: 'info' },
    documentRequest: { icon: 'file-upload', tone: 'violet' },
};

/** The right that manages each type of subject. */
export const SUBJECT_RIGHTS = { post: 'announce', document: 'documents' };
