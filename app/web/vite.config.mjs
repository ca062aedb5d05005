import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';
import { compression } from 'vite-plugin-compression2';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

/** React Native code keeps JSX in `.js` files. */
const jsxInJs = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: /(app\/src|node_modules\/react-native-(?!web)[^/]+)\/.*\.js$/ },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
    },
};

export default defineConfig({
    root: here('.'),
    base: '/app/',
    logLevel: 'warn',
    plugins: [
        jsxInJs,
        compression({
            include: /\.(m?js|css|ttf|wasm)$/,
            algorithms: ['gzip', 'brotliCompress'],
        }),
    ],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
        extensions: ['.web.js', '.web.mjs', '.js', '.mjs', '.json'],
        alias: [{ find: /^react-native$/, replacement: here('./reactNative.js') }],
    },
    build: {
        outDir: here('../../dist'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 2000,
        reportCompressedSize: false,
        rolldownOptions: {
            moduleTypes: { '.js': 'jsx' },
            checks: { moduleLevelDirective: false, bundlerTimings: false },
        },
    },
});
