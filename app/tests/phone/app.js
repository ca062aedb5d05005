import { createPhone } from './phone';

const MOST_TRIES = 300;
const PAUSE_MS = 100;

/** Repeats `check` until it stops throwing. It counts tries, not time, which a first compile of a screen would use up. */
export async function until(check) {
    for (let tries = 1; ; tries++) {
        try {
            return await check();
        } catch (error) {
            if (tries === MOST_TRIES) throw error;
        }
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
}

/** Starts the app from its entry point with no screen, and returns what that registered. */
export function startProcess(phone) {
    phone.startRuntime();
    const { AppRegistry } = require('react-native');
    const [component, task] = ['registerComponent', 'registerHeadlessTask'].map((name) =>
        jest.spyOn(AppRegistry, name),
    );
    require('../../index');
    return {
        rootComponent: component.mock.lastCall[1],
        headlessTask: (name) => task.mock.calls.find(([key]) => key === name)[1](),
    };
}

/** Starts the app, to be worked by the roles and names that a screen reader would announce. */
export function launch(phone) {
    const App = startProcess(phone).rootComponent();
    const { fireEvent, render } = require('@testing-library/react-native/pure');
    const screen = render(require('react').createElement(App));
    phone.mounted.push(screen);
    // The library's own failures print the whole tree, which is too slow to do at every try.
    const last = (what, query) =>
        until(() => {
            const found = query().at(-1);
            if (!found) throw new Error(`There is no ${what}.`);
            return found;
        }).catch((error) => {
            const texts = screen
                .queryAllByText(/./)
                .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
            throw new Error(`${error.message} The screen shows: ${texts.join(' | ')}`);
        });
    const role = (kind, name) =>
        last(`${kind} named ${name}`, () => screen.queryAllByRole(kind, { name, disabled: false }));
    const app = {
        screen,
        fireEvent,
        role,
        press: async (name, kind = 'button') => void fireEvent.press(await role(kind, name)),
        tab: (title) => app.press(new RegExp(`^${title}`), 'tab'),
        async fill(values) {
            for (const [label, value] of Object.entries(values))
                fireEvent.changeText(
                    await last(`field ${label}`, () => screen.queryAllByLabelText(label)),
                    value,
                );
        },
        sees: (text) => last(`text ${text}`, () => screen.queryAllByText(text, { exact: false })),
        seesNo: (text) => until(() => expect(screen.queryAllByText(text, { exact: false }).length).toBe(0)),
        /** The native views of one type that are on screen. */
        views: (type) => screen.UNSAFE_root.findAll((node) => node.type === type),
        /** Waits for the PDF view, has it report its pages, and resolves to the bytes that it was given. */
        async shownPdf() {
            const view = await until(() =>
                screen.UNSAFE_root.find(
                    (node) => typeof node.type === 'string' && node.props.path && 'fitPolicy' in node.props,
                ),
            );
            fireEvent(view, 'change', { nativeEvent: { message: 'loadComplete|1|595|842' } });
            return phone.disk.read(view.props.path);
        },
    };
    return app;
}

/** The app on a phone that knows the server, signed in as someone. */
export async function launchAs(phone, { email }, firstScreen = 'Feed') {
    phone.storage.set('server', JSON.stringify(global.outside.hub.url));
    const app = launch(phone);
    await app.fill({ 'E-mail or employee number': email, Password: global.outside.password });
    await app.press('Sign in');
    await app.role('heading', firstScreen);
    return app;
}

/** The app's store and its lifecycle with no screens, signed in as `person` if the phone is not yet. */
export async function launchStore(phone, person) {
    phone.storage.set('server', JSON.stringify(global.outside.hub.url));
    phone.startRuntime();
    require('../../src/navigation/routes');
    const store = require('../../src/store/store').createStore();
    const actions = { ...require('../../src/store/outbox'), ...require('../../src/store/session') };
    require('../../src/store/lifecycle').startLifecycle(store);
    await until(() => expect(store.getState().session.status).not.toBe('starting'));
    const run = (action, ...args) => store.dispatch(actions[action](...args));
    const signIn = ({ email }) =>
        run('enterThrough', '/auth/login', { email, password: global.outside.password });
    if (person) await signIn(person);
    return { run, signIn, state: store.getState, dispatch: store.dispatch };
}

/** An employee of a new company, with the app started on a new phone by `launchAs` or `launchStore`. */
export async function newcomer(start) {
    const company = await global.outside.hub.company();
    const person = await company.hire();
    const phone = createPhone();
    return { company, person, phone, app: await start(phone, person) };
}
