import { SERVER_FAILURES } from '../../rules/mail.js';

/** Microsoft 365 allows a mailbox three. */
export const CONNECTIONS = 2;

// A message is never resent here: whoever sends it decides whether a second try could deliver it twice.
const POOL = { pool: true, maxConnections: CONNECTIONS, maxRequeues: 0 };
const PATIENCE_MS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

/** The company's own mail server, or null where none is set. */
export async function openMail({ smtpUrl, mailFrom, publicUrl }) {
    if (!smtpUrl) return null;
    const { createTransport } = await import('nodemailer');
    const from = mailFrom ?? `HR Hub <hr-hub@${new URL(publicUrl ?? smtpUrl).hostname}>`;
    const transport = createTransport(
        { url: smtpUrl, requireTLS: Boolean(new URL(smtpUrl).username), ...POOL, ...PATIENCE_MS },
        { from, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
    return {
        send: (message) => transport.sendMail(message),
        close: () => transport.close(),
    };
}

const THROTTLED =
    /^(421|432)\b|\b4\.(3\.2|4\.5|7\.28)\b|\brate\b|too many|throttl|SubmissionQuota|sending limit/i;
// RFC 3463's codes for a mailbox or domain that does not exist. A server that gives none is judged by its words.
const NO_SUCH_ADDRESS =
    /^5\d\d[ -]#?(5\.1\.(1|2|3|6|10)|5\.2\.1)\b|^55[013][ -](?!#?5\.\d)(?!.*(relay|auth|sender|block|spam|denied))/i;

/** Which of MAIL_FAILURES an error from `send` is. */
export function failureOf({ code, command, message, response = '', responseCode }) {
    // An address that the reply repeats says nothing of the cause.
    const reply = response.replace(/\S+@\S+/g, '');
    if (THROTTLED.test(reply)) return 'throttled';
    if (code === 'ETLS' || /certificate|\bSSL\b/i.test(command === 'CONN' ? message : '')) return 'insecure';
    if (code === 'EAUTH' || responseCode === 530) return 'sign_in';
    if (command === 'MAIL FROM') return 'sender';
    if (command === 'RCPT TO' && NO_SUCH_ADDRESS.test(reply)) return 'address';
    if (command && !['RCPT TO', 'DATA', 'API'].includes(command)) return 'unreachable';
    return responseCode >= 500 ? 'refused' : 'deferred';
}

/** Why an e-mail has not gone. Only an unknown `address` is final; the rest are tried again. */
export const MAIL_FAILURES = ['address', 'refused', 'deferred', ...SERVER_FAILURES];
