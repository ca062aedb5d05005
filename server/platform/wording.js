import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { ENGLISH } from '../../rules/wording.js';

const LOCALE = 'en-GB';
const formats = {
    day: { dateStyle: 'long', timeZone: 'UTC' },
    month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
};
const lists = new Intl.ListFormat(LOCALE);
const i18n = setupI18n({ locale: LOCALE, messages: { [LOCALE]: {} } });

function spell(param) {
    if (Array.isArray(param)) return lists.format(param.map((item) => String(spell(item))));
    return param?.code ? word(param) : param;
}

/** A phrase in words. */
export function word(phrase) {
    if (typeof phrase === 'string') return phrase;
    const { code, params } = phrase;
    if (!i18n.messages[code]) i18n.load(LOCALE, { [code]: compileMessage(ENGLISH[code]) });
    const values = Object.fromEntries(Object.entries(params).map(([name, param]) => [name, spell(param)]));
    return i18n._(code, values, { formats });
}
