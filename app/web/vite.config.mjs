import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { writeIconFont } from './iconFont.mjs';
import { serviceWorker } from './serviceWorkerPlugin.mjs';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

// These, with all that they import, are what a first visit needs.
const FIRST_VISIT = /src\/(App|screens\/auth\/SignInScreen|screens\/employee\/FeedScreen)\.js$/;

// What only a few screens need stays out of the first visit.
const HEAVY =
    /pdfjs|PdfView|chart|react-native-svg|MoodLine|SquareCrop|feed\/compose|markdown|node_modules\/(entities|linkify-it|mdurl|punycode|uc\.micro)/;

const COMPRESSIBLE = /\.(m?js|css|ttf|wasm)$/;

/** React Native code keeps JSX in `.js` files. */
const jsxInJs = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: /(app\/src|node_modules\/react-native-(?!web)[^/]+)\/.*\.js$/ },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
    },
};

/** pdf.js fetches these as a file needs them, and the page's policy allows no other origin. */
const pdfJsData = {
    name: 'pdfjs-data',
    async writeBundle({ dir }) {
        const require = createRequire(import.meta.url);
        const source = dirname(require.resolve('pdfjs-dist/package.json'));
        const target = join(dir, `assets/pdfjs-${require('pdfjs-dist/package.json').version}`);
        // QuickJS would run a file's scripts.
        const filter = (path) => !/quickjs[^/\\]*$/i.test(path);
        for (const folder of ['cmaps', 'iccs', 'standard_fonts', 'wasm'])
            await cp(join(source, folder), join(target, folder), { recursive: true, filter });
    },
};

export default defineConfig({
    root: here('.'),
    base: '/app/',
    logLevel: 'warn',
    plugins: [
        jsxInJs,
        pdfJsData,
        serviceWorker(),
        compression({ include: COMPRESSIBLE, algorithms: ['gzip'] }),
        // Brotli takes ten seconds over pdf.js, which no first visit waits for.
        compression({ include: COMPRESSIBLE, exclude: /pdf/i, algorithms: ['brotliCompress'] }),
    ],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
        extensions: ['.web.js', '.web.mjs', '.js', '.mjs', '.json'],
        alias: [
            { find: /^react-native$/, replacement: here('./reactNative.js') },
            { find: 'icon-font.ttf', replacement: await writeIconFont() },
        ],
    },
    build: {
        outDir: here('../../dist'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 2000,
        reportCompressedSize: false,
        rolldownOptions: {
            // Left alone, what screens share becomes some eighty small files, each with a request of its own.
            output: {
                codeSplitting: {
                    groups: [
                        { name: 'first', test: FIRST_VISIT, priority: 1 },
                        {
                            name: 'shared',
                            minShareCount: 2,
                            test: (id) => !HEAVY.test(id),
                        },
                    ],
                },
            },
            moduleTypes: { '.js': 'jsx' },
            checks: { moduleLevelDirective: false, bundlerTimings: false },
        },
    },
});
