import { withdrawNotices } from '../notices/index.js';
import { tellManagers } from './events.js';
import { planReminder } from './reminders.js';
import { amendSubjects, lockSubjects } from './subjects.js';
import {
    confirmedVersionsOf,
    discardFiles,
    dropUnconfirmed,
    fileIdsIn,
    forgetFiles,
    titleOf,
} from './versions.js';

async function stopAsking(tx, ids, state) {
    const subjects = await lockSubjects(tx, ids);
    if (subjects.length === 0) return;
    await amendSubjects(tx, ids, { state, remindAt: null });
    await withdrawNotices(tx, subjects[0].companyId, ids);
    for (const subject of subjects) {
        await planReminder(tx, { ...subject, remindAt: null }, subject);
        if (subject.state !== 'draft') await tellManagers(tx, subject);
    }
}

/** Leaves nothing of what these subjects said but their confirmed versions, the last of which gives the title. */
async function keepOnlyConfirmed(tx, ids) {
    await dropUnconfirmed(tx, ids);
    await amendSubjects(tx, ids, { title: '' });
    const last = new Map((await confirmedVersionsOf(tx, ids)).map((version) => [version.subjectId, version]));
    for (const [id, version] of last) await amendSubjects(tx, [id], { title: titleOf(version) });
}

/** Stops asking for a subject that is hidden. `saveSubject` resumes. */
export const pauseSubject = (tx, id) => stopAsking(tx, [id], 'paused');

/** For wrong files, which the caller erases. Of what was confirmed, the title and the hashes stay. */
export async function recallSubjects(tx, ids) {
    await stopAsking(tx, ids, 'recalled');
    await keepOnlyConfirmed(tx, ids);
    await forgetFiles(tx, ids);
}

export const recallSubject = (tx, id) => recallSubjects(tx, [id]);

/** Forgets a subject, but for the versions that were confirmed. Resolves to the ids of the files that those keep. */
export async function deleteSubject(tx, id) {
    await stopAsking(tx, [id], 'deleted');
    await keepOnlyConfirmed(tx, [id]);
    const versions = await confirmedVersionsOf(tx, [id]);
    if (versions.length === 0)
        for (const table of ['trackedSubjects', 'receipts', 'reminders'])
            await tx.db.deleteFrom(table).where('subjectId', '=', id).execute();
    await discardFiles(tx, id, fileIdsIn(versions));
    return fileIdsIn(versions);
}
