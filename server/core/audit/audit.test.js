import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openWorld } from '../../testing/proofs/world.js';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const { own, callers } = await openWorld(hub);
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

test("the log is narrowed to a person and to the company's days, and exported as it is listed", async () => {
    const { admin: boss, hire } = await hub.company({ timeZone: 'Pacific/Auckland' });
    const [ann, bo] = [await hire({ fullName: '=Ann' }), await hire({ role: 'admin' })];
    await bo.patch(`/people/${ann.id}`, { role: 'hr' });
    const actions = async (query) => (await boss.get(`/audit?${query}`)).items.map(({ action }) => action);
    assert.deepEqual(await actions(`personId=${ann.id}`), ['person.role', 'person.invited']);
    assert.deepEqual(await actions(`personId=${bo.id}&sort=time`), ['person.invited', 'person.role']);
    assert.deepEqual(await actions(`personId=${owner.id}`), []);

    await hub.ctx.transaction(({ db }) =>
        db
            .updateTable('auditEntries')
            .set({ createdAt: '2020-06-30T12:00:00.000Z' })
            .where('actorId', '=', bo.id)
            .execute(),
    );
    assert.deepEqual(await actions('from=2020-07-01&to=2020-07-01'), ['person.role']);
    assert.deepEqual(await actions('to=2020-06-30'), []);

    const lines = (await follow(boss, '/audit/export?to=2020-07-01')).bytes.toString().trim().split('\r\n');
    assert.deepEqual(lines, [
        '"When (Pacific/Auckland)","Who","What","Code"',
        `"2020-07-01 00:00:00","${bo.fullName}","Changed the role of =Ann from employee to HR","person.role"`,
    ]);
    assert.deepEqual(await actions('topic=exports'), ['audit.exported']);
});

test("opening someone's payslip is found under them", async () => {
    const { id, fileId } = await make.payslip();
    await follow(admin, `/files/${fileId}/link`);
    const [newest] = (await admin.get(`/audit?personId=${owner.id}`)).items;
    assert.deepEqual([newest.action, newest.subjectId, newest.actorId], ['payslip.opened', id, admin.id]);
});
