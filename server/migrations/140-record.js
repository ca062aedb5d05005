import { hash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';

const ROWS_A_STATEMENT = 500;

const sha256 = (value) => hash('sha256', JSON.stringify(value));

async function insertAll(db, table, rows) {
    for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT)
        await db
            .insertInto(table)
            .values(rows.slice(start, start + ROWS_A_STATEMENT))
            .execute();
}

const rowsOf = (db, table, column, value) =>
    db.selectFrom(table).selectAll().where(column, '=', value).execute();

async function createTables({ table, index }) {
    await table('subjectVersions', {
        id: 'key primary',
        seq: 'bigint',
        subjectId: 'key',
        version: 'integer',
        contentHash: 'key',
        title: 'text null',
        text: 'text null',
        files: 'json',
    });
    await index('subjectVersions', ['subjectId', 'version', 'contentHash'], { unique: true });

    await table(
        'recordLines',
        {
            companyId: 'key -> companies',
            number: 'integer',
            kind: 'key',
            employeeId: 'key',
            subjectType: 'key',
            subjectId: 'key',
            version: 'integer',
            contentHash: 'key',
            confirmedAt: 'key',
            details: 'text null',
            hash: 'key',
        },
        { primaryKey: ['companyId', 'number'] },
    );
    await index('recordLines', ['subjectId', 'number']);
    await index('recordLines', ['subjectId', 'version', 'contentHash']);
    await index('recordLines', ['employeeId', 'subjectId']);
    await table('recordHeads', { companyId: 'key primary', number: 'integer', hash: 'key' });
}

/** Drafts and scheduled announcements have terms too. */
const trackDrafts = (db) =>
    sql`insert into "trackedSubjects" ("subjectId", "subjectType", seq, "companyId", "authorId", title, "audienceId",
            "isLive", version, "requiresAck", "ackVersion", "ackDueDay", "askedAt", "autoRemind")
        select id, 'post', seq, "companyId", "authorId", coalesce(title, ''), "audienceId",
            false, version, "requiresAck", "ackVersion", "ackDueDay", "createdAt", true
        from posts where state in ('draft', 'scheduled')`.execute(db);

const POST_STATES = { visible: 'live', scheduled: 'draft', draft: 'draft', deleted: 'deleted' };

/** Each resolves to the subject's state, and to whatever 0.1.0 still had of its versions. */
const READERS = {
    async post(db, { subjectId }) {
        const [post] = await rowsOf(db, 'posts', 'id', subjectId);
        if (!post || post.state === 'deleted') return { state: 'deleted', contents: [] };
        const contents = [...(await rowsOf(db, 'postVersions', 'postId', subjectId)), post];
        return { state: POST_STATES[post.state] ?? 'paused', contents };
    },
    async document(db, { subjectId, title }) {
        const [document] = await rowsOf(db, 'documents', 'id', subjectId);
        if (!document) return { state: 'deleted', contents: [] };
        const contents = (await rowsOf(db, 'documentVersions', 'documentId', subjectId)).map(
            ({ id, version }) => ({ version, title, files: [{ fileId: id }] }),
        );
        return { state: document.recalledAt ? 'recalled' : 'live', contents };
    },
};

async function versionRow(db, subject, { version, title, text = null, files: given }) {
    const files = [];
    for (const { fileId } of given ?? []) {
        const [file] = await rowsOf(db, 'files', 'id', fileId);
        files.push(
            file ? { fileId, name: file.name, mime: file.mime, sha256: file.sha256 } : { sha256: null },
        );
    }
    const contentHash = sha256({ title, text, files: files.map((file) => file.sha256) });
    const { subjectId, seq } = subject;
    return {
        id: randomUUID(),
        seq,
        subjectId,
        version,
        contentHash,
        title,
        text,
        files: JSON.stringify(files),
    };
}

/** Keeps the versions that were or can still be confirmed, and resolves to the subject's confirmations. */
async function carrySubject(db, subject) {
    const { subjectId, subjectType, companyId, requiresAck, ackVersion } = subject;
    const { state, contents } = await READERS[subjectType](db, subject);
    const receipts = await db
        .selectFrom('receipts')
        .select(['employeeId', 'acknowledgedVersion as version', 'acknowledgedAt as confirmedAt'])
        .where('subjectId', '=', subjectId)
        .where('acknowledgedVersion', 'is not', null)
        .execute();
    const isGone = ['deleted', 'recalled'].includes(state);
    const numbers = new Set(receipts.map(({ version }) => version));
    if (!isGone)
        for (let version = requiresAck ? ackVersion : subject.version; version <= subject.version; version++)
            numbers.add(version);
    const versions = new Map();
    for (const version of numbers) {
        const content = contents.find((one) => one.version === version) ?? { version, title: subject.title };
        versions.set(version, await versionRow(db, subject, content));
    }
    await insertAll(db, 'subjectVersions', [...versions.values()]);

    const isForgotten = isGone && receipts.length === 0;
    if (isForgotten && state === 'deleted')
        for (const table of ['trackedSubjects', 'receipts', 'reminders'])
            await db.deleteFrom(table).where('subjectId', '=', subjectId).execute();
    await db
        .updateTable('trackedSubjects')
        .set({
            state,
            changedVersion: requiresAck || subjectType === 'document' ? ackVersion : subject.version,
            ...(isForgotten && { title: '' }),
        })
        .where('subjectId', '=', subjectId)
        .execute();
    return receipts.map((receipt) => {
        const { contentHash } = versions.get(receipt.version);
        return { ...receipt, companyId, subjectType, subjectId, contentHash, kind: 'carried' };
    });
}

async function beginRecord(db, companyId) {
    const confirmations = [];
    for (const subject of await rowsOf(db, 'trackedSubjects', 'companyId', companyId))
        confirmations.push(await carrySubject(db, subject));
    let head = { number: 0, hash: '' };
    const lines = confirmations
        .flat()
        .sort((one, other) => Date.parse(one.confirmedAt) - Date.parse(other.confirmedAt))
        .map((line) => {
            const { kind, employeeId, subjectType, subjectId, version, contentHash, confirmedAt } = line;
            const number = head.number + 1;
            const facts = [kind, employeeId, subjectType, subjectId, version, contentHash, confirmedAt, null];
            head = { number, hash: sha256([head.hash, companyId, number, ...facts]) };
            return { ...line, ...head };
        });
    await insertAll(db, 'recordLines', lines);
    if (lines.length > 0) await insertAll(db, 'recordHeads', [{ companyId, ...head }]);
}

/** Presence is kept by the day. The day in UTC is near enough for what is carried over. */
async function coarsenPresence({ db, column }) {
    await db.schema.alterTable('presence').renameColumn('onlineAt', 'onlineDay').execute();
    await column('presence', 'earlierDay', 'key null');
    await sql`update presence set "onlineDay" = substr("onlineDay", 1, 10)`.execute(db);
}

export async function up(tools) {
    const { db, column, index } = tools;
    await createTables(tools);
    await trackDrafts(db);
    await column('trackedSubjects', 'state', 'key null');
    await column('trackedSubjects', 'changedVersion', 'integer null');
    for (const { id } of await db.selectFrom('companies').select('id').execute()) await beginRecord(db, id);

    await db.schema.dropIndex('trackedSubjects_mustRead').execute();
    for (const name of ['isLive', 'audienceDeptIds'])
        await db.schema.alterTable('trackedSubjects').dropColumn(name).execute();
    await index('trackedSubjects', ['companyId', 'employeeId', 'subjectId', 'ackVersion'], {
        name: 'trackedSubjects_mustRead',
        where: sql`"requiresAck" = true and state = 'live'`,
    });
    await index('trackedSubjects', ['companyId', 'seq'], {
        name: 'trackedSubjects_deleted',
        where: sql`state = 'deleted'`,
    });
    await coarsenPresence(tools);
}
