import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { DAY } from '../../../rules/days.js';
import { makePdf } from '../../demo/pdf.js';
import { contentsOf, emptyPlace } from '../contents.js';
import { startHub } from '../hub.js';
import { spawnHub } from '../process.js';
import { download, remoteClient } from '../remote.js';

const KILLS = 50;
const HEADCOUNT = 12;

const flags = { ...(await emptyPlace()), logLevel: 'error' };
const founding = await startHub(flags);
const { admin, hire } = await founding.company();
const staff = await Promise.all(Array.from({ length: HEADCOUNT }, () => hire()));
await founding.close();

const server = {};
const hr = remoteClient(server, admin.token);
const upload = (name, bytes, id) => hr.upload('document', name, bytes, id);

/*
 * Each kind of work makes its next task: a function that is tried again, with the same ids, until the server
 * acknowledges it, as the app's outbox does. It resolves to a check of what was acknowledged.
 */
const WORK = {
    posts(number) {
        const post = {
            id: randomUUID(),
            isAnnouncement: true,
            title: `Notice ${number}`,
            text: 'Please read.',
        };
        return async () => {
            await hr.post('/posts', post);
            return async (reader) => assert.equal((await reader.get(`/posts/${post.id}`)).title, post.title);
        };
    },
    async uploads(number) {
        const bytes = await makePdf([`Contract ${number}`, randomUUID().repeat(200)]);
        const [id, fileId, employeeId] = [randomUUID(), randomUUID(), staff[number % HEADCOUNT].id];
        return async () => {
            await upload('contract.pdf', bytes, fileId);
            await hr.post('/documents', { id, fileId, employeeId, title: 'Contract', category: 'contract' });
            return async (reader) =>
                assert.deepEqual(
                    await download(reader, (await reader.get(`/documents/${id}`)).fileId),
                    bytes,
                );
        };
    },
    async batches(number) {
        const [id, year, month] = [randomUUID(), 2000 + Math.floor(number / 12), (number % 12) + 1];
        const slips = await Promise.all(
            staff.map(async ({ employeeNumber, fullName }) => ({
                fileId: randomUUID(),
                name: `${employeeNumber}_${year}_${String(month).padStart(2, '0')}.pdf`,
                bytes: await makePdf(['Payslip', fullName, `Employee number ${employeeNumber}`]),
            })),
        );
        return async () => {
            await Promise.all(slips.map(({ name, bytes, fileId }) => upload(name, bytes, fileId)));
            const { saved } = await hr.post('/payslip-batches', {
                id,
                fileIds: slips.map(({ fileId }) => fileId),
            });
            assert.equal(saved.length, HEADCOUNT);
            return async (reader) => {
                for (const { fileId, bytes } of slips)
                    assert.deepEqual(await download(reader, fileId), bytes);
            };
        };
    },
};

/** Does one kind of work until the server dies. `acknowledged` is called after each task. */
async function workUntilKilled(kind, state, acknowledged) {
    try {
        for (;;) {
            state.task ??= await WORK[kind](state.checks.length);
            state.checks.push(await state.task());
            state.task = null;
            acknowledged();
        }
    } catch (error) {
        // Anything but a broken connection is a fault.
        if (!error.cause) throw error;
    }
}

test(`after ${KILLS} kills in mid-work, nothing acknowledged is lost, no file is missing and no notice is doubled`, async (t) => {
    const states = Object.fromEntries(Object.keys(WORK).map((kind) => [kind, { task: null, checks: [] }]));
    const delays = fc.sample(fc.noBias(fc.nat(250)), { seed: 1, numRuns: KILLS });
    for (const [round, delay] of delays.entries()) {
        Object.assign(server, await spawnHub(flags));
        // Each kind in turn is let finish a task first, so that kills fall in every stage of every kind.
        const leader = Object.keys(WORK)[round % 3];
        let working;
        await new Promise((resolve, reject) => {
            const each = ([kind, state]) => workUntilKilled(kind, state, () => kind === leader && resolve());
            (working = Promise.all(Object.entries(states).map(each))).then(resolve, reject);
        })
            .then(() => sleep(delay))
            .finally(() => server.stop('SIGKILL'));
        await working;
    }

    const hub = await startHub(flags);
    t.after(hub.close);
    const reader = hub.withToken(admin.token());
    for (const [kind, { checks }] of Object.entries(states)) {
        t.diagnostic(`${checks.length} acknowledged ${kind}`);
        for (const check of checks) await check(reader);
    }

    await hub.travel(2 * DAY);
    const { files, tables } = await contentsOf(flags);
    const stored = await readdir(join(flags.data, 'files'), { recursive: true, withFileTypes: true });
    assert.deepEqual(
        stored
            .filter((entry) => entry.isFile())
            .map(({ name }) => name)
            .sort(),
        Object.keys(files).sort(),
    );

    const told = await hub.ctx.db
        .selectFrom('notifications')
        .innerJoin('notices', 'notices.seq', 'noticeSeq')
        .select(['employeeId', 'subjectId'])
        .execute();
    t.diagnostic(`${told.length} notifications and ${Object.keys(files).length} stored files`);
    assert.equal(new Set(told.map(({ employeeId, subjectId }) => employeeId + subjectId)).size, told.length);
    assert.equal(
        told.length,
        tables.posts.length * HEADCOUNT + tables.documents.length + tables.payslips.length,
    );
});
