const PATIENCE_MS = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 60_000 };

/** The company's own mail server, or null where none is set. Messages are plain text. */
export async function openMail({ smtpUrl, mailFrom, publicUrl }) {
    if (!smtpUrl) return null;
    const { createTransport } = await import('nodemailer');
    const from = mailFrom ?? `HR Hub <hr-hub@${new URL(publicUrl ?? smtpUrl).hostname}>`;
    const transport = createTransport({ url: smtpUrl, ...PATIENCE_MS }, { from });
    return {
        send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }),
        close: () => transport.close(),
    };
}
