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
        advice: 'E-mail or their manager may reach them',
    },
    not_seen: {
        icon: 'eye-slash',
        tone: 'violet',
        short: 'Not seen',
        advice: 'They have used the app since it went out',
    },
    not_confirmed: { icon: 'eye', tone: 'info', short: 'Not confirmed', advice: 'It was on their screen' },
    seen: { icon: 'check', tone: 'success', short: 'Seen' },
    confirmed: { icon: 'check', tone: 'success', short: 'Confirmed' },
};
