import { sql } from 'kysely';

const NORMAL_PRIORITY = 1;

async function createTables({ db, table, index }) {
    await table(
        'letters',
        {
            subjectId: 'key',
            employeeId: 'key',
            companyId: 'key -> companies',
            subjectType: 'key',
            kind: 'key',
            round: 'bigint',
            params: 'json null',
            priority: 'integer',
            queuedAt: 'key',
            dueAt: 'key null',
            sentAt: 'key null',
            attempts: 'integer',
            failure: 'key null',
            reply: 'text null',
        },
        { primaryKey: ['subjectId', 'employeeId'] },
    );
    await index('letters', ['priority', 'dueAt'], { where: sql`"dueAt" is not null` });
    await index('letters', ['employeeId', 'round'], { where: sql`"sentAt" is null` });
    await index('letters', ['queuedAt']);
    await table('mailServer', {
        id: 'integer primary',
        nextTurnAt: 'key',
        pauses: 'integer',
        failure: 'key null',
    });
    await db
        .insertInto('mailServer')
        .values({ id: 1, nextTurnAt: new Date(0).toISOString(), pauses: 0 })
        .execute();
}

/** Invites that still wait for their job become letters. */
async function carryInvites({ db, column }) {
    const jobs = await db
        .deleteFrom('jobs')
        .where('name', '=', 'people.mailInvites')
        .returningAll()
        .execute();
    for (const { payload, runAt } of jobs) {
        const waiting = await db
            .selectFrom('invites')
            .innerJoin('employees', 'employees.id', 'invites.employeeId')
            .select(['employeeId', 'employeeId as subjectId', 'companyId'])
            .where('mailBatch', '=', payload.batch)
            .where('mailedAt', 'is', null)
            .execute();
        const letter = {
            subjectType: 'person',
            kind: 'invite',
            params: JSON.stringify({ origin: payload.origin }),
        };
        const progress = { round: 0, priority: NORMAL_PRIORITY, queuedAt: runAt, dueAt: runAt, attempts: 0 };
        for (const invite of waiting)
            await db
                .insertInto('letters')
                .values({ ...invite, ...letter, ...progress })
                .execute();
    }
    await column('invites', 'isMailed', 'boolean null');
    await db
        .updateTable('invites')
        .set({ isMailed: sql`"mailBatch" is not null` })
        .execute();
    await db.schema.dropIndex('invites_mailBatch_mailedAt').execute();
    for (const name of ['mailBatch', 'mailedAt'])
        await db.schema.alterTable('invites').dropColumn(name).execute();
}

/** A queued notice names its people by an address. One that a later revision had overtaken is dropped. */
async function carryNotices({ db }) {
    const jobs = await db
        .selectFrom('jobs')
        .selectAll()
        .where('name', '=', 'notifications.deliver')
        .execute();
    for (const { key, payload } of jobs) {
        const { revision, to, ...job } = payload;
        const { everyone, staff, deptIds, ...address } = to;
        if (everyone || deptIds)
            address.audience = {
                deptIds: everyone ? null : deptIds,
                siteIds: null,
                groupIds: null,
                employeeIds: null,
            };
        if (staff) Object.assign(address, { permission: 'moderate', over: [] });
        const notice = await db
            .selectFrom('notices')
            .select('revision')
            .where('seq', '=', job.seq)
            .executeTakeFirst();
        const change =
            notice?.revision === revision
                ? db.updateTable('jobs').set({ payload: JSON.stringify({ ...job, to: address }) })
                : db.deleteFrom('jobs');
        await change.where('key', '=', key).execute();
    }
    await db.schema.alterTable('notices').dropColumn('revision').execute();
}

export async function up(tools) {
    await createTables(tools);
    await carryInvites(tools);
    await carryNotices(tools);
}
