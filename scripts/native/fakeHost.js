import { createContext, runInContext } from 'node:vm';
import { NOT_IN_HERMES } from './hermes.js';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const never = () => new Promise(() => {});

/** An object on which any other method exists, and answers nothing. */
const lenient = (known = {}) =>
    new Proxy(known, {
        get: (target, name) =>
            name in target || typeof name === 'symbol' || name === 'then' ? target[name] : never,
    });

const withConstants = (constants, methods) => ({ getConstants: () => constants, ...constants, ...methods });

function nativeModules({ platform, saved, errors, globals }) {
    const modules = {
        AppState: withConstants({ initialAppState: 'active' }),
        DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
        ExceptionsManager: { reportException: ({ message }) => errors.push(message) },
        I18nManager: withConstants({ isRTL: false }),
        IntentAndroid: { getInitialURL: async () => null },
        LinkingManager: { getInitialURL: async () => null },
        NativeMicrotasksCxx: { queueMicrotask },
        NitroModules: { install: () => void (globals.NitroModulesProxy = nitro()) },
        PlatformConstants: withConstants({
            Version: 36,
            osVersion: '18.0',
            systemName: platform,
            reactNativeVersion: { major: 0, minor: 86, patch: 3 },
        }),
        ReactNativeBlobUtil: { exists: (path, done) => done(false) },
        RNAsyncStorage: {
            getKeys: async () => Object.keys(saved),
            getValues: async (name, keys) => keys.map((key) => ({ key, value: JSON.stringify(saved[key]) })),
            setValues: async () => {},
            removeValues: async () => {},
        },
        RNCSafeAreaContext: withConstants({ initialWindowMetrics: null }),
        RNGetRandomValues: {
            getRandomBase64: (size) =>
                Buffer.from(crypto.getRandomValues(new Uint8Array(size))).toString('base64'),
        },
        RNKeychainManager: {
            getGenericPasswordForOptions: async () => ({ password: 'token' }),
            resetGenericPasswordForOptions: async () => true,
        },
        SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
    };
    const exceptions = {
        NativePerformanceCxx: null,
        NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => false }),
    };
    return new Proxy(modules, {
        get: (known, name) =>
            name in exceptions ? exceptions[name] : lenient({ getConstants: () => ({}), ...known[name] }),
    });
}

const nitro = () =>
    lenient({
        version: undefined,
        createHybridObject: () => lenient({ cameraDevices: [] }),
        box: (value) => value,
    });

/** Fabric's side of rendering: it records the tree of views, and tells safe-area providers their insets. */
function fakeFabric() {
    let roots = [];
    let dispatchEvent;
    const clone = (node, props, children = node.children) => ({
        ...node,
        props: { ...node.props, ...props },
        children: [...children],
    });
    const insets = { top: 47, bottom: 34, left: 0, right: 0 };
    const manager = {
        createNode(tag, name, rootTag, props, handle) {
            const event = { insets, frame: { x: 0, y: 0, ...SCREEN } };
            if (name === 'RNCSafeAreaProvider')
                setTimeout(dispatchEvent, 0, handle, 'topInsetsChange', event);
            return { name, props, children: [] };
        },
        cloneNode: clone,
        cloneNodeWithNewProps: (node, props) => clone(node, props),
        cloneNodeWithNewChildren: (node) => clone(node, {}, []),
        cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
        createChildSet: () => [],
        appendChild: (parent, child) => parent.children.push(child),
        appendChildToSet: (set, child) => set.push(child),
        completeRoot: (rootTag, set) => (roots = set),
        registerEventHandler: (handler) => (dispatchEvent = handler),
        unstable_getCurrentEventPriority: () => 0,
    };
    const textOf = ({ props, children }) => [props?.text ?? [], children.map(textOf)];
    return { manager: lenient(manager), text: () => roots.map(textOf).flat(Infinity).join(' ') };
}

/**
 * A stand-in for a phone with no network: the globals that React Native's bridgeless host gives a bundle,
 * less what Hermes lacks. `saved` is its storage. Whatever is thrown or logged as an error lands in `errors`.
 */
export function createHost(platform, saved) {
    const errors = [];
    const timers = new Set();
    const fabric = fakeFabric();
    const guarded =
        (start) =>
        (run, delay, ...args) => {
            const timer = start(() => {
                try {
                    run(...args);
                } catch (error) {
                    errors.push(error.stack);
                }
            }, delay);
            timers.add(timer);
            return Number(timer);
        };
    const globals = {
        RN$Bridgeless: true,
        RN$registerCallableModule() {},
        RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
        RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({
            NativeProps: {},
            Constants: {},
            Commands: {},
        }),
        RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
        HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
        __nativeComponentRegistry__hasComponent: () => true,
        nativeFabricUIManager: fabric.manager,
        nativeLoggingHook: (message, level) => level >= 3 && errors.push(message),
        nativePerformanceNow: () => performance.now(),
        setTimeout: guarded(setTimeout),
        setInterval: guarded(setInterval),
        requestAnimationFrame: (run) => globals.setTimeout(run, 16, performance.now()),
        clearTimeout,
        clearInterval,
        cancelAnimationFrame: clearTimeout,
        TextEncoder,
        atob,
        btoa,
    };
    globals.nativeModuleProxy = nativeModules({ platform, saved, errors, globals });
    createContext(globals);
    const evaluate = (code, filename) => runInContext(code, globals, { filename });
    for (const [holder, names] of Object.entries(NOT_IN_HERMES))
        names.forEach((name) => evaluate(`delete ${holder}.${name}`));
    return { globals, errors, evaluate, text: fabric.text, stop: () => timers.forEach(clearTimeout) };
}
