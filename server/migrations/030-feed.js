import { sql } from 'kysely';

export async function up({ db, dialect, table, index }) {
    await table('posts', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        authorId: 'key -> employees',
        state: 'key',
        revision: 'integer',
        version: 'integer',
        text: 'text',
        files: 'json null',
        likeCount: 'integer',
        celebrateCount: 'integer',
        supportCount: 'integer',
        commentCount: 'integer',
        createdAt: 'key',
        editedAt: 'key null',
        isAnnouncement: 'boolean',
        title: 'text null',
        audienceDeptIds: 'json null',
        commentsEnabled: 'boolean',
        pinOrder: 'bigint null',
        pinnedUntil: 'key null',
        requiresAck: 'boolean',
        ackVersion: 'integer',
        ackDueDay: 'key null',
        publishAt: 'key null',
    });
    const partial = (name, columns, where) => index('posts', columns, { name: `posts_${name}`, where });
    await partial('flowing', ['companyId', 'seq'], sql`state = 'visible' and "pinOrder" is null`);
    await partial('pinned', ['companyId', 'pinOrder'], sql`"pinOrder" is not null`);
    await partial('announcements', ['companyId', 'state', 'seq'], sql`"isAnnouncement" = true`);
    await dialect.createWordIndex(db, 'postWords');

    await table(
        'postVersions',
        { postId: 'key -> posts', version: 'integer', title: 'text null', text: 'text', files: 'json null' },
        { primaryKey: ['postId', 'version'] },
    );

    await table(
        'reactions',
        { postId: 'key', employeeId: 'key', kind: 'key', createdAt: 'key' },
        { primaryKey: ['postId', 'employeeId'] },
    );

    await table('comments', {
        id: 'key primary',
        seq: 'bigint',
        companyId: 'key -> companies',
        postId: 'key -> posts',
        authorId: 'key -> employees',
        state: 'key',
        text: 'text',
        createdAt: 'key',
        editedAt: 'key null',
    });
    await index('comments', ['postId', 'seq']);
}
