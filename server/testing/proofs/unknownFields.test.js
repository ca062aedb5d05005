import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as z from 'zod';
import { refuseUnknownFields } from '../../platform/http/unknownFields.js';
import { suiteHub } from '../suite.js';

const hub = await suiteHub();
const { admin } = await hub.company();
const naming = (field) => ({ status: 400, message: `"${field}" is not a field of this call.` });

test('every write refuses an unknown field by name, in its body and in its query', async () => {
    for (const { method, url, form, access } of hub.ctx.registry.routes) {
        if (method === 'GET' || form || access === 'kiosk') continue;
        const address = url.replace(/:\w+/g, randomUUID());
        const write = admin[method.toLowerCase()];
        await assert.rejects(write(address, { stray: 1 }), naming('stray'), `${method} ${url}`);
        await assert.rejects(write(`${address}?stray=1`), naming('stray'), `${method} ${url}`);
    }
});

test("a post with the documents' form of audience goes to nobody", async () => {
    const post = { text: 'For Sales', isAnnouncement: true, audience: { deptIds: [randomUUID()] } };
    await assert.rejects(admin.post('/posts', post), naming('audience'));
    assert.deepEqual((await admin.get('/posts')).items, []);
});

test('a field is found at any depth, through lists, unions, records and transforms', () => {
    const leaf = z.object({ a: z.int() });
    const schema = z
        .object({
            list: z.array(leaf.nullable()).optional(),
            either: z.union([leaf, z.object({ b: leaf })]),
            byName: z.record(z.string(), leaf),
            free: z.unknown(),
        })
        .transform(() => 1);
    refuseUnknownFields(schema, { list: [null, { a: 1 }], byName: { es: { a: 1 } }, free: { any: 1 } });
    for (const [field, input] of Object.entries({
        'list.1.x': { list: [{ a: 1 }, { x: 1 }] },
        'either.b.x': { either: { b: { x: 1 } } },
        'byName.es.x': { byName: { es: { x: null } } },
        toString: { toString: 1 },
    }))
        assert.throws(
            () => refuseUnknownFields(schema, input),
            ({ status, phrase }) => status === 400 && phrase.params.field === field,
        );
});

test('an upload refuses a field that it would not read, and a JSON route refuses a form', async () => {
    const formOf = (...names) => {
        const form = new FormData();
        for (const name of names) form.append(name, /file/.test(name) ? new Blob(['words']) : 'attachment');
        return form;
    };
    for (const url of ['/files', '/files/many']) {
        await assert.rejects(admin.post(url, formOf('purpose', 'stray', 'file')), naming('stray'));
        await assert.rejects(admin.post(url, formOf('purpose', 'file', 'stray')), naming('stray'));
        await assert.rejects(admin.post(url, formOf('purpose', 'file2')), naming('file2'));
        await assert.rejects(admin.post(url, formOf('purpose', 'file', 'name')), /"name" before the file/);
    }
    await assert.rejects(admin.patch('/notifications/settings', formOf('comment')), { status: 415 });
});
