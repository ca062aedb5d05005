import { sql } from 'kysely';

export async function up({ table, index }) {
    await table(
        'moodEntries',
        {
            employeeId: 'key -> employees',
            day: 'key',
            id: 'key',
            companyId: 'key -> companies',
            departmentId: 'key null',
            score: 'integer',
            note: 'text null',
            anonymous: 'boolean',
            counts: 'boolean',
            loggedAt: 'key',
            savedAt: 'key',
            createdAt: 'key',
        },
        { primaryKey: ['employeeId', 'day'] },
    );
    await index('moodEntries', ['companyId', 'day', 'employeeId'], {
        name: 'moodEntries_signed',
        where: sql`anonymous = false and note is not null`,
    });

    await table('moodWrites', { key: 'key primary', day: 'key' });

    await table(
        'climateAnswers',
        {
            companyId: 'key -> companies',
            day: 'key',
            employeeId: 'key -> employees',
            revision: 'integer',
            departmentId: 'key null',
            score: 'integer',
            note: 'text null',
            signed: 'boolean',
        },
        { primaryKey: ['companyId', 'day', 'employeeId', 'revision'] },
    );

    await table(
        'climateDays',
        {
            companyId: 'key -> companies',
            day: 'key',
            count: 'integer',
            sum: 'integer',
            revision: 'integer',
            reviewedRevision: 'integer',
            shownRevision: 'integer',
            company: 'json null',
            departments: 'json null',
            notes: 'json null',
            showings: 'json null',
        },
        { primaryKey: ['companyId', 'day'] },
    );
}
