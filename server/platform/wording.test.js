import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { lineField } from '../../rules/fields.js';
import { ENGLISH, phraseOfIssue, phrases, verbatim } from '../../rules/wording.js';
import { IN_ENGLISH } from './languages.js';
import { storedPhrase, word as wordIn } from './wording.js';

const word = (phrase) => wordIn(phrase, IN_ENGLISH);
const root = new URL('../../', import.meta.url);

/** Imports the files of a folder that declare phrases, including those that only a thread loads. */
async function declareIn(folder) {
    for (const name of readdirSync(new URL(folder, root), { recursive: true })) {
        const file = new URL(folder + name, root);
        if (/(?<!\.test)\.js$/.test(name) && /= (phrases|faults)\(/.test(readFileSync(file, 'utf8')))
            await import(file);
    }
}

await declareIn('rules/');
await import('../app.js');
await (await import('../registry.js')).loadRegistry();
const knownAtStart = Object.keys(ENGLISH).length;
await declareIn('server/');

test('a server knows every phrase from its start, so that it can word what a thread or an earlier run made', () =>
    assert.deepEqual(Object.keys(ENGLISH).slice(knownAtStart), []));

test('every declared phrase compiles, and no apostrophe hides a parameter', () => {
    assert.ok(Object.keys(ENGLISH).length > 300);
    for (const [code, message] of Object.entries(ENGLISH)) {
        const tokens = compileMessageOrThrow(message);
        assert.doesNotMatch(JSON.stringify(tokens), /\{\w+[,}]/, code);
    }
});

test('a phrase can be worded whatever its parameters have become', () => {
    for (const [code, message] of Object.entries(ENGLISH)) {
        const params = Object.fromEntries(
            [...message.matchAll(/\{(\w+)[,}]/g)].map(([, name]) => [name, 'none']),
        );
        assert.notEqual(word({ code, params }), '', code);
    }
    const { paid } = phrases('test', {
        paid: '{when, select, none {Unpaid} other {{when, date, month}, {when, date, day}}}',
    });
    assert.deepEqual(
        [word(paid({ when: 'none' })), word(paid({ when: '2025-04-09' }))],
        ['Unpaid', 'April 2025, 9 April 2025'],
    );
});

test('every code that a migration stores is declared', () => {
    const folder = new URL('server/migrations/', root);
    const codes = readdirSync(folder).flatMap((name) =>
        [...readFileSync(new URL(name, folder), 'utf8').matchAll(/(?:phrase\(|code: )'(\w+\.\w+)'/g)].map(
            ([, code]) => code,
        ),
    );
    assert.ok(codes.length > 0);
    assert.deepEqual(
        codes.filter((code) => !ENGLISH[code]),
        [],
    );
});

test('what a person wrote stays as it is, and a plain sentence is refused', () => {
    const text = " It's {name} # <b> \\u0041 \\x41 '{'\n";
    const { quoted } = phrases('test', { quoted: '“{text}”' });
    assert.deepEqual([word(verbatim({ text })), word(quoted({ text }))], [text, `“${text}”`]);
    for (const use of [word, storedPhrase]) assert.throws(() => use('A sentence.'), /phrase/);
});

test('a fault of a field is a whole sentence under a code of its own', () => {
    const phrase = phraseOfIssue(lineField('The motto', 1000).safeParse('x'.repeat(1001)).error.issues[0]);
    assert.deepEqual(
        [phrase.code, word(phrase)],
        ['field.motto.tooLong', 'The motto can be at most 1,000 characters.'],
    );
});
