import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { createHost } from './fakeHost.js';

const DEFINITION = /\},(\d+),\[([\d,nul]*)\]\);$/gm;
const isOurs = (path) => /\/(app\/src|rules)\//.test(path) && !path.includes('/node_modules/');

/** A bundle's code, and its modules as `{ id, path, imports }`. */
export function readBundle(file) {
    const code = readFileSync(file, 'utf8');
    const definitions = [...code.matchAll(DEFINITION)];
    if (definitions.length !== code.match(/^__d\(/gm).length)
        throw new Error('Metro has changed how it writes modules.');
    // The source map lists the polyfills and then the modules, in the bundle's order.
    const paths = JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources.slice(-definitions.length);
    const modules = definitions.map(([, id, imports], index) => ({
        id: Number(id),
        path: paths[index].replaceAll('\\', '/'),
        imports: JSON.parse(`[${imports}]`).filter((each) => each !== null),
    }));
    return { code, modules };
}

/** The linked libraries that neither the bundle nor a library in it needs. Each would add code and permissions to the app. */
export function unusedLibraries({ modules }, libraries) {
    const isBundled = (name) => modules.some(({ path }) => path.includes(`/node_modules/${name}/`));
    const peersOf = ({ root }) =>
        Object.keys(JSON.parse(readFileSync(`${root}/package.json`, 'utf8')).peerDependencies ?? {});
    const peers = Object.entries(libraries).flatMap(([name, library]) =>
        isBundled(name) ? peersOf(library) : [],
    );
    return Object.keys(libraries).filter((name) => !isBundled(name) && !peers.includes(name));
}

/**
 * Runs a release bundle under the fake host. Metro evaluates a module only on first use, so every module of
 * the app, and each that it imports, is evaluated too.
 */
export async function boot({ code, modules }, platform, saved = {}) {
    const host = createHost(platform, saved);
    const { globals } = host;
    const settle = () => pause(50);
    host.evaluate(code, `${platform}.bundle.js`);
    globals.RN$AppRegistry.runApplication('HRHub', { rootTag: 1, initialProps: {}, fabric: true });
    for (const { id, imports } of modules.filter(({ path }) => isOurs(path)))
        [id, ...imports].forEach((each) => globals.__r(each));
    await settle();
    return {
        ...host,
        exportsOf: (name) => globals.__r(modules.find(({ path }) => path.endsWith(`/app/src/${name}`)).id),
        settle,
        /** Waits for text on the screen, or for an error. */
        async shows(text) {
            for (
                let tries = 0;
                tries < 200 && host.errors.length === 0 && !host.text().includes(text);
                tries++
            )
                await settle();
            return host.text().includes(text);
        },
    };
}
