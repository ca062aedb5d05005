import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 10_000;

/**
 * A real SMTP server on a free loopback port. Give its `url` to a hub as `smtpUrl`.
 * `messages` holds what it accepted, as `{ to, subject, text, messageId }`. `serverOptions` are smtp-server's.
 */
export async function openMailbox(serverOptions) {
    const messages = [];
    const refusals = new Map();
    const arrivals = new EventEmitter();
    let server = null;

    const options = {
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo: ({ address }, session, done) => done(refusals.get(`RCPT ${address}`)),
        onData(stream, { envelope }, done) {
            simpleParser(stream).then(({ subject, text, messageId }) => {
                const refusal = refusals.get(`DATA ${envelope.rcptTo[0].address}`);
                if (refusal) return done(refusal);
                envelope.rcptTo.forEach(({ address }) =>
                    messages.push({ to: address, subject, text, messageId }),
                );
                done();
                arrivals.emit('message');
            }, done);
        },
        ...serverOptions,
    };

    async function listen(port) {
        server = new SMTPServer(options).on('error', () => {});
        await once(server.listen(port, '127.0.0.1'), 'listening');
        return server.server.address().port;
    }

    const port = await listen(0);
    const to = (address) => messages.filter((message) => message.to === address);
    return {
        url: `smtp://127.0.0.1:${port}`,
        messages,
        to,
        /** Waits until an address has `count` messages, and returns the last of them. */
        async waitFor(address, count = 1) {
            const signal = AbortSignal.timeout(WAIT_MS);
            while (to(address).length < count) await once(arrivals, 'message', { signal });
            return to(address)[count - 1];
        },
        /** Answers an address with an SMTP code such as 450 or 550, or with no code accepts it again. */
        refuse(address, responseCode, { text = 'Mailbox unavailable', at = 'RCPT' } = {}) {
            refusals.set(
                `${at} ${address}`,
                responseCode && Object.assign(new Error(text), { responseCode }),
            );
        },
        close: () => new Promise((resolve) => server.close(resolve)),
        /** Comes back on the same port after `close`. */
        reopen: () => listen(port),
    };
}
