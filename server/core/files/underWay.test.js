import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { test } from 'node:test';
import { MEGABYTE } from '../../../rules/files.js';
import { makePdf } from '../../demo/pdf.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const { admin, hire, grant } = await hub.company();
const deactivate = ({ id }) => admin.post(`/people/${id}/deactivate`);

/** Sends all but the end of a body, lets `meanwhile` happen once the server has let it in, and then finishes. */
async function sendSlowly(person, path, body, meanwhile) {
    const whole = new Response(body);
    const type = body instanceof FormData ? whole.headers.get('content-type') : 'application/json';
    const bytes = Buffer.from(await whole.arrayBuffer());
    const headers = { authorization: `Bearer ${person.token()}`, 'content-type': type };
    const call = request(hub.url + path, { method: 'POST', headers });
    const [arrived, answered] = [once(hub.app.server, 'request'), once(call, 'response')];
    call.write(bytes.subarray(0, -60));
    await arrived;
    await person.get('/me');
    await meanwhile();
    call.end(bytes.subarray(-60));
    const [reply] = await answered;
    return [reply.statusCode, (await json(reply)).code];
}

function formOf(purpose, bytes) {
    const form = new FormData();
    form.append('purpose', purpose);
    form.append('file', new Blob([bytes]), 'upload');
    return form;
}

test('an upload or post that ends after its sender has lost access is not saved', async () => {
    const [uploader, poster, clerk] = [await hire(), await hire(), await hire()];
    await grant(clerk, { permission: 'documents' });
    const replies = [
        await sendSlowly(uploader, '/files', formOf('attachment', 'words '.repeat(50)), () =>
            deactivate(uploader),
        ),
        await sendSlowly(poster, '/posts', JSON.stringify({ text: 'late '.repeat(50) }), () =>
            deactivate(poster),
        ),
        await sendSlowly(clerk, '/files/many', formOf('document', await makePdf(['A'])), () => grant(clerk)),
    ];
    assert.deepEqual(replies, [
        [403, 'deactivated'],
        [403, 'deactivated'],
        [403, 'forbidden'],
    ]);
    for (const table of ['files', 'posts'])
        assert.deepEqual(await hub.ctx.db.selectFrom(table).select('id').execute(), []);
});

test('a download under way stops at a deactivation or a recall, in a ZIP too', async () => {
    const large = Buffer.concat([
        await makePdf(['Contract']),
        Buffer.alloc(24 * MEGABYTE, ' '),
        Buffer.from('%%EOF'),
    ]);
    const hr = await hire({ role: 'hr' });
    const owner = await hire();
    const { id: fileId } = await admin.upload('document', 'large.pdf', large);
    const { id } = await admin.post('/documents', {
        fileId,
        title: 'Large',
        category: 'other',
        employeeId: owner.id,
    });
    const begin = async (person, path) => (await once(get((await person.get(path)).url), 'response'))[0];
    const [ofLeaver, ofOwner, zip] = [
        await begin(hr, `/files/${fileId}/link`),
        await begin(owner, `/files/${fileId}/link`),
        await begin(owner, '/document-archives'),
    ];
    const assertCut = (reply) => assert.rejects(finished(reply.resume()), { code: 'ECONNRESET' });
    await deactivate(hr);
    await assertCut(ofLeaver);
    await admin.post(`/documents/${id}/recall`);
    await Promise.all([ofOwner, zip].map(assertCut));
});
