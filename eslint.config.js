import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { directionSyntax, literalText, messageSyntax, shownTextSyntax } from './scripts/lint/wording.js';
import { hermesRules, nativeGlobals } from './scripts/native/hermes.js';

const TESTS = ['**/*.test.js', 'server/testing/**', 'app/tests/**'];
const BROWSER_ONLY = ['app/**/*.web.js', 'app/web/**'];

const apart = (target, ...from) => ({ target, from, message: 'See the boundaries in docs/architecture.md.' });
const modulesIn = (floor) => readdirSync(new URL(`./server/${floor}`, import.meta.url));
const onlyByIndex = (target, floor, ...own) => ({
    target,
    from: `./server/${floor}`,
    except: [...own, ...modulesIn(floor).flatMap((name) => [`./${name}/index.js`, `./${name}/onThread.js`])],
    message: 'Reach another module through its index.js.',
});
const zones = [
    apart('./rules', './app', './server'),
    apart(['./app/src', './app/web'], './server'),
    apart('./server', './app'),
    apart('./server/platform', './server/core', './server/features', './server/demo'),
    apart('./server/core', './server/features', './server/demo'),
    onlyByIndex('./server/features', 'core'),
    ...['core', 'features'].flatMap((floor) =>
        modulesIn(floor).map((name) => onlyByIndex(`./server/${floor}/${name}`, floor, `./${name}`)),
    ),
];

export default [
    { ignores: ['dist/', 'data/', 'coverage/', 'screenshots/', 'app/android/', 'app/ios/'] },
    js.configs.recommended,
    {
        plugins: { 'import-x': importX },
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
        settings: {
            'import-x/resolver-next': [importX.createNodeResolver()],
            // React Native ships Flow, which this parser cannot read.
            'import-x/ignore': ['node_modules/(@?react-native|final-form|react-final-form|zod)'],
        },
        rules: {
            eqeqeq: 'error',
            'prefer-const': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'import-x/no-unresolved': ['error', { ignore: ['\\?(url|worker)$'] }],
            'import-x/named': 'error',
            'import-x/default': 'error',
            'import-x/namespace': 'error',
            'import-x/export': 'error',
            'import-x/no-duplicates': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
        },
    },
    { ignores: TESTS, rules: { 'import-x/no-restricted-paths': ['error', { zones }] } },
    {
        files: ['*.js', 'server/**', 'scripts/**', 'bench/**', 'e2e/**', 'app/**/*.config.*', ...TESTS],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['server/**', 'rules/**'],
        ignores: TESTS,
        rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
    },
    { files: ['e2e/**', 'bench/**', ...BROWSER_ONLY], languageOptions: { globals: globals.browser } },
    { files: ['app/tests/**', 'app/**/*.test.js'], languageOptions: { globals: globals.jest } },
    {
        files: ['app/**/*.js'],
        plugins: { react, 'react-hooks': reactHooks },
        languageOptions: { globals: nativeGlobals },
        rules: {
            'no-console': 'error',
            'react/jsx-uses-vars': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-key': 'error',
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
        },
    },
    {
        files: ['app/src/**', 'app/index.js', 'rules/**'],
        ignores: [...BROWSER_ONLY, ...TESTS],
        rules: {
            ...hermesRules,
            'no-restricted-syntax': [
                ...hermesRules['no-restricted-syntax'],
                ...messageSyntax,
                ...shownTextSyntax,
                ...directionSyntax,
            ],
        },
    },
    { files: ['app/src/**'], ignores: ['app/src/theme/palettes.js', ...TESTS], ...literalText },
];
