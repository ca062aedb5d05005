const GRACE_MS = 20_000;
const SIGNALS = ['SIGINT', 'SIGTERM'];

/** On a signal, stops taking calls and lets those under way and running jobs finish, for up to 20 seconds. */
export function closeOnSignals(app) {
    let isClosing = false;
    async function close(signal) {
        // npm passes on the Ctrl-C that the terminal has already sent.
        if (isClosing) return;
        isClosing = true;
        app.log.info({ signal }, 'stopping');
        setTimeout(() => {
            app.log.warn('stopped with work under way; unfinished jobs will run again');
            process.exit();
        }, GRACE_MS).unref();
        await app.close();
    }
    for (const signal of SIGNALS) process.on(signal, close);
}
