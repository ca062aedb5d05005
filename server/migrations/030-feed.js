import { sql } from 'kysely';

export async function up({ table, index }) {
    await table('posts', {
        id: 'key primary',
        seq: 'bigint unique',
        companyId: 'key -> companies',
        authorId: 'key -> employees',
        title: 'text null',
        text: 'text',
        isAnnouncement: 'boolean',
        pinned: 'boolean',
        audienceDeptIds: 'json null',
        state: 'key',
        version: 'integer',
        createdAt: 'key',
        editedAt: 'key null',
    });
    await index('posts', ['companyId', 'seq']);
    await index('posts', ['companyId', 'seq'], { name: 'posts_pinned', where: sql`pinned = true` });
}
