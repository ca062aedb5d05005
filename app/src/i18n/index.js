import { useSyncExternalStore } from 'react';
import { ENGLISH_CATALOGUE, translatorOf } from '../../../rules/translator';
import { ENGLISH } from '../../../rules/wording';

let catalogue = ENGLISH_CATALOGUE;
let translate = translatorOf(catalogue);

const listeners = new Set();

/** Makes a catalogue the one that `t` and the formats use. */
export function speak(next) {
    catalogue = next;
    translate = translatorOf(next, { isolates: next.direction === 'rtl' });
    listeners.forEach((listener) => listener());
}

/** The `{ code, name, locale, direction, firstDay }` of the reader's language. */
export const spoken = () => catalogue;

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** The same, and draws the component again when it changes. Screens and whatever uses the theme do so already. */
export const useSpoken = () => useSyncExternalStore(subscribe, spoken);

/** An English message, written out where it is used, in the reader's language. Call it when the text is shown. */
export const t = (message, params) => translate(message, params);

/** A table of texts that can stand at module level: each entry is read in the language of the moment. */
export function worded(make) {
    const tables = new WeakMap();
    const table = () => tables.get(catalogue) ?? tables.set(catalogue, make()).get(catalogue);
    const entries = Object.keys(table()).map((key) => [key, { enumerable: true, get: () => table()[key] }]);
    return Object.defineProperties({}, Object.fromEntries(entries));
}

/** A phrase that rules/ declares, in words. All others reach the app already worded by the server. */
export const word = ({ code, params }) =>
    translate(
        ENGLISH[code],
        Object.fromEntries(
            Object.entries(params).map(([name, param]) => [name, param?.code ? word(param) : param]),
        ),
    );
