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

/** What Node and browsers have and Hermes lacks, by the name of the object that holds it. */
export const NOT_IN_HERMES = {
    'Array.prototype': ['toSorted'],
    'Intl.NumberFormat.prototype': ['formatToParts'],
    Intl: ['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'],
    Map: ['groupBy'],
    Object: ['groupBy'],
};

const message = 'Hermes does not have this.';

export const hermesRules = {
    'no-restricted-properties': [
        'error',
        ...Object.entries(NOT_IN_HERMES).flatMap(([holder, properties]) =>
            properties.map((property) => ({
                object: holder.endsWith('.prototype') ? undefined : holder,
                property,
                message,
            })),
        ),
    ],
    'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="notation"][value.value="compact"]', message },
        { selector: 'Property[key.name="signDisplay"]', message },
    ],
};
