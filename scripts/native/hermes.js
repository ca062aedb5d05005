/** The globals that code on a phone may use. Anything else, such as `window` or `document`, fails lint. */
export const nativeGlobals = Object.fromEntries(
    [
        '__DEV__',
        'AbortController',
        'FormData',
        'WebSocket',
        'cancelAnimationFrame',
        'clearInterval',
        'clearTimeout',
        'requestAnimationFrame',
        'setInterval',
        'setTimeout',
    ].map((name) => [name, 'readonly']),
);

const missing = (property, object) => ({ object, property, message: 'Hermes does not have this.' });

/** What Node and browsers have and Hermes lacks. */
export const hermesRules = {
    'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => missing(property)),
        ...['Object', 'Map'].map((object) => missing('groupBy', object)),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) =>
            missing(property, 'Intl'),
        ),
    ],
};
