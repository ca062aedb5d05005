/** What stops every e-mail: the server cannot be reached, or not safely, or refuses the sign-in, the sender or the pace. */
export const SERVER_FAILURES = ['unreachable', 'insecure', 'sign_in', 'sender', 'throttled'];
