import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changesBetween, clashesOf } from './edits.js';

const opened = { text: 'Wrong', audience: { deptIds: null }, pinned: false, title: null };
const bearsOn = (name) => (name === 'audience' ? ['text'] : []);
const clashes = (mine, theirs) =>
    clashesOf({ opened, mine: { ...opened, ...mine }, theirs: { ...opened, ...theirs } }, bearsOn);

test('only what differs in value is a change', () => {
    const after = { text: 'Wrong', audience: { deptIds: null }, pinned: true, title: undefined };
    assert.deepEqual(changesBetween(opened, after), { pinned: true });
});

test('two edits clash over a field that both changed differently, or that bears on my change', () => {
    const narrowed = { audience: { deptIds: ['sales'] } };
    assert.deepEqual(clashes({ pinned: true }, { text: 'Right', ...narrowed }), []);
    assert.deepEqual(clashes({ text: 'Right' }, { text: 'Right' }), []);
    assert.deepEqual(clashes({ text: 'Mine' }, { text: 'Theirs' }), ['text']);
    assert.deepEqual(clashes({ text: 'Mine' }, narrowed), ['audience']);
});
