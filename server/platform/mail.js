// A message is never resent here: whoever sends it decides whether a second try could deliver it twice.
const POOL = { pool: true, maxConnections: 4, maxRequeues: 0 };
const PATIENCE_MS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

/** The company's own mail server, or null where none is set. Messages are plain text. */
export async function openMail({ smtpUrl, mailFrom, publicUrl }) {
    if (!smtpUrl) return null;
    const { createTransport } = await import('nodemailer');
    const from = mailFrom ?? `HR Hub <hr-hub@${new URL(publicUrl ?? smtpUrl).hostname}>`;
    const transport = createTransport(
        { url: smtpUrl, ...POOL, ...PATIENCE_MS },
        { from, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
    return {
        send: ({ to, subject, text, messageId }) => transport.sendMail({ to, subject, text, messageId }),
        close: () => transport.close(),
    };
}
