/** What stops every e-mail: the server cannot be reached, or not safely, or refuses the sign-in, the sender or the pace. */
export const SERVER_FAILURES = ['unreachable', 'insecure', 'sign_in', 'sender', 'throttled'];

/** Why an e-mail has not gone. Only an unknown `address` is final; the rest are tried again. */
export const MAIL_FAILURES = ['address', 'refused', 'deferred', ...SERVER_FAILURES];
