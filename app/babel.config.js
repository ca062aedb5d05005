module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod re-exports namespaces, which the preset leaves as they are.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
