import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePdf } from '../../demo/pdf.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();

test('a document reaches its owner live, and no colleague or other company', async () => {
    const { admin, hire } = await hub.company();
    const [owner, colleague, stranger] = [await hire(), await hire(), (await hub.company()).admin];
    const listener = await hub.listen(owner);
    const pdf = await makePdf(['Contract']);
    const { id: fileId } = await admin.upload('document', 'contract.pdf', pdf);
    const { id } = await admin.post('/documents', {
        fileId,
        title: 'Contract',
        category: 'contract',
        employeeId: owner.id,
    });

    assert.equal((await listener.next('document.created')).data.id, id);
    const { url } = await owner.get(`/files/${fileId}/link`);
    assert.deepEqual(Buffer.from(await (await fetch(url)).arrayBuffer()), pdf);
    for (const other of [colleague, stranger]) {
        assert.deepEqual((await other.get(`/documents?employeeId=${owner.id}`)).items, []);
        await assert.rejects(other.get(`/documents/${id}`), { status: 404 });
        await assert.rejects(other.get(`/files/${fileId}/link`), { status: 404 });
    }
});
