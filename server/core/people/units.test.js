import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suiteHub } from '../../testing/suite.js';

const hub = await suiteHub();
const namesOf = ({ items }) => items.map((item) => item.fullName ?? item.name);
const summariesOf = async (admin, action) =>
    (await admin.get(`/audit?action=${action}`)).items.map(({ summary }) => summary);

async function twoPlants() {
    const company = await hub.company();
    const [north, south, night] = [
        await company.site('North'),
        await company.site('South'),
        await company.group('Night'),
    ];
    const ann = await company.hire({ fullName: 'Ann', siteId: north.id });
    const bo = await company.invite({ fullName: 'Bo', siteId: north.id, groupIds: [night.id] });
    const cy = await company.hire({ fullName: 'Cy', siteId: south.id, groupIds: [night.id] });
    await company.grant(ann, { permission: 'announce', siteIds: [north.id] });
    return { ...company, north, south, night, ann, bo, cy };
}

test('one with a limited right finds, counts and may address only their own people', async () => {
    const { north, south, night, ann, bo, cy } = await twoPlants();
    assert.deepEqual((await ann.get('/me')).permissions, ['announce', 'directory']);
    assert.deepEqual(namesOf(await ann.get('/people')), ['Ann', 'Bo']);
    assert.deepEqual(namesOf(await ann.get('/people?permission=payslips')), []);
    await assert.rejects(ann.get(`/people/${cy.id}`), { status: 404 });
    assert.deepEqual(namesOf(await ann.get('/sites?permission=announce')), ['North']);
    assert.equal((await ann.get('/groups')).items[0].memberCount, 1);
    const { activePeople, invitedPeople, payslipsToReview } = await ann.get('/console');
    assert.deepEqual([activePeople, invitedPeople, payslipsToReview], [1, 1, undefined]);

    const ask = (url, audience) => ann.post(`/audiences/${url}`, { permission: 'announce', audience });
    const nights = { siteIds: [north.id], groupIds: [night.id] };
    assert.deepEqual(await ask('preview', nights), {
        count: 1,
        neverSignedIn: 1,
        isAllowed: true,
        named: [],
    });
    assert.deepEqual(namesOf(await ask('people', { groupIds: [night.id] })), ['Bo']);
    assert.equal((await ask('preview', { siteIds: [north.id, south.id] })).isAllowed, false);
    const { named, isAllowed } = await ask('preview', { employeeIds: [bo.id, cy.id] });
    assert.deepEqual([named, isAllowed], [[{ id: bo.id, fullName: 'Bo' }], false]);
    await assert.rejects(ask('preview', {}), { status: 400 });
});

test('a right that is taken away ends at once, and is in the audit log', async () => {
    const { admin, grant, ann } = await twoPlants();
    await grant(ann);
    await assert.rejects(ann.get('/people'), { status: 403 });
    await admin.patch(`/people/${ann.id}`, { fullName: 'Ann Lee' });
    assert.deepEqual(await summariesOf(admin, 'person.grants'), [
        'Changed the rights of Ann Lee. Before: announcements (at North). Now: none',
        'Changed the rights of Ann Lee. Before: none. Now: announcements (at North)',
    ]);
    assert.deepEqual(await summariesOf(admin, 'person.name'), ['Changed the name of Ann to Ann Lee']);
});

test('rights do not outlast a change of role, and are for employees only', async () => {
    const { admin, grant, ann } = await twoPlants();
    assert.deepEqual(namesOf(await admin.get('/people?hasRights=true')), ['Ada Admin', 'Ann']);
    await admin.patch(`/people/${ann.id}`, { role: 'hr' });
    await assert.rejects(grant(ann, { permission: 'payslips' }), { status: 409 });
    assert.deepEqual((await admin.patch(`/people/${ann.id}`, { role: 'employee' })).grants, []);
    await assert.rejects(grant(ann, { permission: 'payslips', siteIds: [] }), { status: 400 });
});

test('removing a site or a group widens no right, and counts deactivated members first', async () => {
    const { admin, grant, north, south, night, ann, bo, cy } = await twoPlants();
    await grant(ann, { permission: 'announce', siteIds: [south.id] });
    await assert.rejects(admin.delete(`/sites/${south.id}`), { status: 409 });
    await admin.post(`/people/${cy.id}/deactivate`);
    const counts = (await admin.get('/sites')).items.map(({ memberCount, formerCount }) => [
        memberCount,
        formerCount,
    ]);
    assert.deepEqual(counts, [
        [2, 0],
        [0, 1],
    ]);
    await admin.delete(`/sites/${south.id}`);
    assert.deepEqual(namesOf(await ann.get('/people')), []);
    await grant(ann, { permission: 'announce', siteIds: [south.id, north.id] });
    await admin.delete(`/groups/${night.id}`);
    assert.deepEqual((await ann.get(`/people/${bo.id}`)).groupIds, []);
});

test('many people change site and groups in one call, whole or not at all', async () => {
    const { admin, group, south, night, ann, bo, cy } = await twoPlants();
    const day = await group('Day');
    const ids = [ann.id, bo.id, cy.id];
    await assert.rejects(admin.patch('/people', { ids: [...ids, day.id], siteId: south.id }), {
        status: 400,
    });
    await assert.rejects(admin.patch('/people', { ids, addGroupIds: [day.id], removeGroupIds: [day.id] }), {
        status: 400,
    });
    assert.deepEqual(namesOf(await admin.get(`/people?siteId=${south.id}`)), ['Cy']);
    await admin.patch('/people', {
        ids,
        siteId: south.id,
        addGroupIds: [day.id],
        removeGroupIds: [night.id],
    });
    assert.deepEqual(namesOf(await admin.get(`/people?siteId=${south.id}&groupId=${day.id}`)), [
        'Ann',
        'Bo',
        'Cy',
    ]);
    assert.deepEqual(namesOf(await admin.get(`/people?groupId=${night.id}`)), []);
    assert.deepEqual((await summariesOf(admin, 'person.site')).sort(), [
        'Changed the site of Ann from North to South',
        'Changed the site of Bo from North to South',
    ]);
});
