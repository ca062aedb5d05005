import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openWorld } from '../../testing/proofs/world.js';
import { suiteHub } from '../../testing/suite.js';

const { own, callers } = await openWorld(await suiteHub());
const { admin, hr, owner, make } = own;
const follow = async (person, url) =>
    person.send('GET', (await person.get(url)).url.replace(/^http:\/\/[^/]+/, ''));

const DEEDS = {
    'a role change': [
        'people',
        admin,
        async () => admin.patch(`/people/${(await make.person()).id}`, { role: 'hr' }),
    ],
    'a deactivation': ['people', admin, make.leaver],
    'opening a document': [
        'opens',
        hr,
        async () => follow(hr, `/files/${(await make.document()).fileId}/link`),
    ],
    'opening a payslip': [
        'opens',
        owner,
        async () => follow(owner, `/files/${(await make.payslip()).fileId}/link`),
    ],
    "a document's recall": [
        'documents',
        admin,
        async () => admin.post(`/documents/${(await make.document()).id}/recall`),
    ],
    "a payslip's recall": [
        'payslips',
        admin,
        async () => admin.post(`/payslips/${(await make.payslip()).id}/recall`),
    ],
    "a batch's recall": [
        'payslips',
        admin,
        async () => admin.post(`/payslip-batches/${(await make.batch()).id}/recall`),
    ],
    'exporting reach': [
        'exports',
        hr,
        async () => follow(hr, `/posts/${(await make.announcement()).id}/reach/export`),
    ],
    'exporting invite codes': ['exports', admin, () => follow(admin, '/invite-codes')],
    "exporting a person's files": [
        'exports',
        hr,
        () => follow(hr, `/document-archives?employeeId=${owner.id}`),
    ],
    "exporting a person's payslips": [
        'exports',
        admin,
        async () =>
            follow(admin, `/payslip-archives?employeeId=${owner.id}&year=${(await make.payslip()).year}`),
    ],
    'pairing a kiosk': ['kiosks', admin, make.kiosk],
};

for (const [deed, [topic, actor, perform]] of Object.entries(DEEDS)) {
    test(`${deed} is logged under ${topic}, with who did it`, async () => {
        const newest = async () => (await admin.get(`/audit?topic=${topic}`)).items[0];
        const before = await newest();
        await perform();
        const entry = await newest();
        assert.notDeepEqual(entry, before);
        assert.deepEqual([entry.actorId, entry.actorName], [actor.id, actor.fullName]);
        assert.deepEqual(
            (await callers.outsider.get(`/audit?action=${entry.action}`)).items.filter(
                ({ id }) => id === entry.id,
            ),
            [],
        );
    });
}
