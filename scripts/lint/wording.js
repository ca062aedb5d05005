import lingui from 'eslint-plugin-lingui';

const T = 'CallExpression[callee.name="t"]';

/** What `no-restricted-syntax` refuses, so that every message can be found in the source and follows the reader. */
export const messageSyntax = [
    {
        selector: `${T}[arguments.0.type!="Literal"]`,
        message: 'Give t() a plain string, with {name} for its values.',
    },
    { selector: `${T}:not(:function ${T})`, message: 'The language can change: call t() inside a function.' },
];

// A text for a person has a space or starts with a capital. These take names of screens, keys and the like.
const ignoreFunctions = [
    't',
    '*.navigate',
    '*.replace',
    '*.popTo',
    'lightFormat',
    'themed',
    'StyleSheet.create',
];
const ignoreNames = ['screen', 'name', 'method', 'url', 'key', 'testID', 'style', 'd', 'Authorization'];

export const literalText = {
    plugins: { lingui },
    rules: {
        'lingui/no-unlocalized-strings': [
            'error',
            {
                ignore: ['^[^A-Z\\s]\\S*$', '^[A-Z\\d_]+$', '^[A-Z][a-z]+([A-Z][a-z]+)+$', '^HR Hub$'],
                ignoreFunctions,
                ignoreNames,
            },
        ],
    },
};
