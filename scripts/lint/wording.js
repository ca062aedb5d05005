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

const STYLE = 'CallExpression:matches([callee.name="themed"], [callee.property.name="create"]) Property';

/** And so that every layout can be mirrored. */
export const directionSyntax = [
    {
        selector: `${STYLE}:matches([key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/])`,
        message: 'Use start and end, which turn with the language.',
    },
];

const SHOWN = /^(title|label|aria-label|hint|text|placeholder|caption|message|note)$/;
const HAS_WORD = '/[A-Za-z]{2}/';

/** Lingui's rule takes one word in lower case for a name, wherever it stands. */
export const shownTextSyntax = [
    `JSXText[value=${HAS_WORD}]:not([value=/^\\s*HR Hub\\s*$/])`,
    `JSXElement > JSXExpressionContainer > Literal[value=${HAS_WORD}]`,
    `JSXAttribute[name.name=${SHOWN}] > Literal[value=${HAS_WORD}]:not([value="HR Hub"])`,
].map((selector) => ({ selector, message: 'Put this text through t().' }));

// A text for a person has a space or starts with a capital. These take names of screens, keys and the like.
const ignoreFunctions = [
    't',
    'navigate',
    '*.navigate',
    '*.replace',
    '*.popTo',
    'lightFormat',
    'themed',
    'StyleSheet.create',
    'matchMedia',
    '*.querySelector',
    '*.closest',
    '*.includes',
    '*.slice',
    'getFocusedRouteNameFromRoute',
    '*.copyToMediaStore',
];
const ignoreNames = [
    'screen',
    'name',
    'method',
    'url',
    'key',
    'testID',
    'style',
    'd',
    'Authorization',
    'initialRouteName',
    'item',
    'pattern',
    'font',
    'fontFamily',
    'padding',
    'touchAction',
];

export const literalText = {
    plugins: { lingui },
    rules: {
        'lingui/no-unlocalized-strings': [
            'error',
            {
                ignore: [
                    '^[^A-Z\\s]\\S*$',
                    '^[A-Z\\d_]+$',
                    '^[A-Z][a-z]+([A-Z][a-z]+)+$',
                    '^HR Hub$',
                    '^Bearer',
                    '^Accept-Language$',
                ],
                ignoreFunctions,
                ignoreNames,
            },
        ],
    },
};
