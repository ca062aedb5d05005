import { EventEmitter } from 'node:events';

/**
 * Carries messages to every process; on one machine that is this one.
 * `stage` runs inside the transaction and returns what to call after its commit. Emits `message`, and `gap`
 * when messages may have been missed.
 */
export function localBus() {
    const events = new EventEmitter();
    return {
        on: (name, listener) => events.on(name, listener),
        isShared: false,
        isConnected: () => true,
        stage: async (db, messages) => () => messages.forEach((message) => events.emit('message', message)),
        close: async () => {},
    };
}
