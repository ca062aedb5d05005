import { phrases } from '../../../rules/wording.js';
import { inChunks, json } from '../../platform/database/rows.js';
import { deleteFilesOf } from '../files/index.js';
import { recordEntries } from './certificates.js';
import { linesOfPerson } from './lines.js';
import { amendSubjects } from './subjects.js';

const say = phrases('recordErasure', { title: 'Confirmations' });

/** Erases what deleted personal subjects said, though it was confirmed. Their lines and hashes stay, and still verify. */
export async function eraseVersions(tx, subjectIds) {
    for (const ids of inChunks(subjectIds)) {
        const versions = await tx.db
            .updateTable('subjectVersions')
            .set({ title: null, text: null, files: json([]), erasedAt: tx.now() })
            .where('subjectId', 'in', ids)
            .returning('id')
            .execute();
        for (const { id } of versions) await deleteFilesOf(tx, 'confirmedVersion', id);
    }
    await amendSubjects(tx, subjectIds, { title: '' });
}

/** A signed sheet has the person's name and signature on it, so it goes for everyone. Its hash stays in their lines. */
async function eraseSheets(tx, person) {
    const lines = await tx.db
        .selectFrom('recordLines')
        .select(['subjectId', 'details'])
        .where((eb) => eb.and({ employeeId: person.id, kind: 'told' }))
        .execute();
    for (const { subjectId, details } of lines) {
        const sheets = tx.db
            .selectFrom('files')
            .select('id')
            .where('sha256', '=', JSON.parse(details).fileHash ?? '');
        const tellings = await tx.db
            .updateTable('tellings')
            .set({ fileId: null })
            .where('subjectId', '=', subjectId)
            .where('fileId', 'in', sheets)
            .returning('id')
            .execute();
        for (const { id } of tellings) await deleteFilesOf(tx, 'telling', id);
    }
}

export const holdings = {
    confirmations: {
        title: say.title,
        isKept: true,
        rowsOf: (ctx, person, viewer) =>
            linesOfPerson(ctx, viewer, person)
                .clearSelect()
                .select([
                    'confirmedAt as at',
                    'subjectVersions.title as text',
                    'recordLines.kind',
                    'recordLines.details',
                ])
                .select([
                    'recordLines.subjectType',
                    'recordLines.subjectId',
                    'recordLines.version',
                    'recordLines.contentHash',
                ]),
        filesOf: (ctx, person, viewer) => recordEntries(ctx, viewer, person),
        async erase(tx, { person }) {
            await eraseSheets(tx, person);
            const own = await tx.db
                .selectFrom('trackedSubjects')
                .select('subjectId')
                .where((eb) => eb.and({ companyId: person.companyId, employeeId: person.id }))
                .execute();
            await eraseVersions(
                tx,
                own.map(({ subjectId }) => subjectId),
            );
        },
    },
};
