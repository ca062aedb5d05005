const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Runs the real server outside Jest's module sandbox, on loopback, and hands it to the tests as `outside`. */
module.exports = class extends ReactNativeEnvironment {
    timers = new Set();

    clearTimers = () => {
        this.timers.forEach(clearTimeout);
        this.timers.clear();
    };

    async setup() {
        await super.setup();
        const [{ startHub }, { SAMPLE_PASSWORD }, pdf, media, random, { WebSocket }] = await Promise.all([
            import('../../../server/testing/hub.js'),
            import('../../../server/demo/client.js'),
            import('../../../server/demo/pdf.js'),
            import('../../../server/testing/media.js'),
            import('../../../bench/lib/random.js'),
            import('ws'),
        ]);
        this.hub = await startHub();
        const { hub, clearTimers } = this;
        this.global.outside = {
            hub,
            password: SAMPLE_PASSWORD,
            ...pdf,
            ...media,
            ...random,
            WebSocket,
            FormData,
            fetch,
            clearTimers,
        };
        // An app that is killed loses its timers.
        for (const name of ['setTimeout', 'setInterval']) {
            this.global[name] = (...args) => {
                const timer = globalThis[name](...args);
                this.timers.add(timer);
                return timer;
            };
        }
    }

    async teardown() {
        this.clearTimers();
        await this.hub?.close();
        await super.teardown();
    }
};
