const preset = require('@react-native/jest-preset/jest-preset');

// Packages that ship as Flow, TypeScript or ES modules.
const UNCOMPILED = [
    '@?react-native',
    '@react-navigation',
    '@reduxjs',
    'immer',
    'react-redux',
    'reselect',
    'uuid',
    'diff',
];

const project = (platform) => ({
    ...preset,
    displayName: platform,
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testEnvironment: '<rootDir>/tests/phone/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.js'],
    transform: {
        ...preset.transform,
        '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 240_000 };
