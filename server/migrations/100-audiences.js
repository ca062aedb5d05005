import { hash } from 'node:crypto';
import { sql } from 'kysely';

const ADDRESSED = ['posts', 'documents', 'trackedSubjects'];

/** Each list of departments becomes a stored audience. */
async function storeAudiences(db, table) {
    const lists = await db
        .selectFrom(table)
        .select('audienceDeptIds')
        .distinct()
        .where('audienceDeptIds', 'is not', null)
        .execute();
    for (const { audienceDeptIds } of lists) {
        const deptIds = audienceDeptIds.toSorted();
        const audienceId = hash('sha256', JSON.stringify([deptIds, null, null, null]), 'base64url');
        const keep = (into, rows) =>
            db
                .insertInto(into)
                .values(rows)
                .onConflict((clash) => clash.doNothing())
                .execute();
        await keep('audiences', {
            id: audienceId,
            deptIds: true,
            siteIds: false,
            groupIds: false,
            employeeIds: false,
        });
        await keep(
            'audienceEntries',
            deptIds.map((entryId) => ({ audienceId, list: 0, entryId })),
        );
        await db
            .updateTable(table)
            .set({ audienceId })
            .where('audienceDeptIds', '=', JSON.stringify(audienceDeptIds))
            .execute();
    }
}

export async function up({ db, table, column, index }) {
    for (const name of ['sites', 'groups']) {
        await table(name, {
            id: 'key primary',
            companyId: 'key -> companies',
            name: 'text',
            sortName: 'key',
        });
        await index(name, ['companyId', 'sortName'], { unique: true });
    }
    await table(
        'groupMembers',
        { employeeId: 'key -> employees', groupId: 'key -> groups' },
        { primaryKey: ['employeeId', 'groupId'] },
    );
    await index('groupMembers', ['groupId', 'employeeId']);

    await column('employees', 'siteId', 'key null -> sites');
    await column('employees', 'grants', 'json null');
    await index('employees', ['companyId', 'siteId', 'status', 'id']);
    await index('employees', ['companyId'], { name: 'employees_granted', where: sql`grants is not null` });

    // Each flag says whether the audience gives that list. An entry's `list` is the place of its flag here.
    await table('audiences', {
        id: 'key primary',
        deptIds: 'boolean',
        siteIds: 'boolean',
        groupIds: 'boolean',
        employeeIds: 'boolean',
    });
    await table(
        'audienceEntries',
        { audienceId: 'key -> audiences', list: 'integer', entryId: 'key' },
        { primaryKey: ['audienceId', 'list', 'entryId'] },
    );
    for (const name of ADDRESSED) {
        await column(name, 'audienceId', 'key null');
        await storeAudiences(db, name);
    }
}
