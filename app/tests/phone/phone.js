import { createDisk } from './disk';
import { nativeModules, networkStateOf } from './modules';
import { createNetwork } from './network';

let running = null;

/** Ends the app as the system does: nothing more of it runs, and only what it stored is left. */
export function killApp() {
    if (!running) return;
    running.isAlive = false;
    // Left mounted, its screens would go on rendering. Their clean-up reaches no native module.
    running.phone.mounted.splice(0).forEach((screen) => screen.unmount());
    running.phone.network.dropSockets();
    global.outside.clearTimers();
    running = null;
}

/** A native module of a process that may be killed, after which it neither acts nor answers. */
function mortal(module, life) {
    const never = new Promise(() => {});
    const guard =
        (method) =>
        (...args) => {
            if (!life.isAlive) return never;
            const result = method(...args.map((arg) => (typeof arg === 'function' ? guard(arg) : arg)));
            return result?.finally ? result.finally(() => life.isAlive || never) : result;
        };
    const members = Object.entries({ addListener() {}, removeListeners() {}, ...module });
    return Object.fromEntries(
        members.map(([name, value]) => [name, typeof value === 'function' ? guard(value) : value]),
    );
}

/** Starts a fresh JavaScript runtime on the phone: every module is evaluated anew. */
function startRuntime(phone) {
    killApp();
    jest.resetModules();
    const life = (running = { phone, isAlive: true });
    const events = require('react-native/Libraries/EventEmitter/RCTDeviceEventEmitter').default;
    phone.emit = (...args) => life.isAlive && events.emit(...args);
    const registry = require('react-native/Libraries/BatchedBridge/NativeModules').default;
    for (const [name, module] of Object.entries(nativeModules(phone, phone.emit)))
        registry[name] = mortal(module, life);
    Object.assign(global, {
        phone,
        fetch: (...args) => require('whatwg-fetch').fetch(...args),
        FormData: require('react-native/Libraries/Network/FormData').default,
        WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
        XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
    });
}

/**
 * A phone whose storage, files and keychain outlive the app. Tests set `picks` (what each picker will return,
 * or else it is cancelled), `denied` and `cancels`, and read what the app `saved`, `shared` and `opened`.
 */
export function createPhone() {
    const phone = {
        platform: require('react-native').Platform.OS,
        screen: { width: 390, height: 844, scale: 3, fontScale: 1 },
        disk: createDisk(),
        network: createNetwork(global.outside.hub.url),
        storage: new Map(),
        secrets: new Map(),
        notifications: new Map(),
        denied: new Set(),
        cancels: false,
        initialUrl: null,
        mounted: [],
        picks: [],
        saved: [],
        shared: [],
        opened: [],
        finishedTasks: [],
        startRuntime: () => startRuntime(phone),
        setOnline(isUp) {
            phone.network.isUp = isUp;
            if (!isUp) phone.network.dropSockets();
            phone.emit?.('netInfo.networkStatusDidChange', networkStateOf(phone.network));
        },
        setAppState: (state) => phone.emit('appStateDidChange', { app_state: state }),
    };
    return phone;
}
