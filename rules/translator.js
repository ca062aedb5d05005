import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

/*
 * A catalogue is `{ name, locale, direction, app, server }`. The last two map each English message, in ICU
 * MessageFormat, to its translation. A message that needs telling apart ends in a note, as in `Open [verb]`.
 */

export const ENGLISH_CATALOGUE = { name: 'English', locale: 'en-GB', direction: 'ltr', app: {}, server: {} };

const formats = {
    day: { dateStyle: 'long', timeZone: 'UTC' },
    month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
};

export const withoutNote = (message) => message.replace(/ \[[^[\]]+\]$/, '');

// Lingui decodes escapes in the finished text, where they may be a person's own words.
const shielded = (value) => (typeof value === 'string' ? value.replaceAll('\\', '\\u005c') : value);

/** Returns `translate(message, params)`. A message that the catalogue lacks stays English. */
export function translatorOf({ locale, app, server }) {
    const translations = { ...server, ...app };
    const i18n = setupI18n({ locale, messages: { [locale]: {} } });
    return (message, params = {}) => {
        if (!i18n.messages[message])
            i18n.load(locale, { [message]: compileMessage(translations[message] || withoutNote(message)) });
        const values = Object.fromEntries(
            Object.entries(params).map(([name, value]) => [name, shielded(value)]),
        );
        return i18n._(message, values, { formats });
    };
}
