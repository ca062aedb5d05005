import { randomUUID } from 'node:crypto';
import { payslipTitle } from '../../../rules/payslips.js';
import { deleteFiles, moveFile } from '../../core/files/index.js';
import { notifyEach } from '../../core/notices/index.js';
import { saveEntries } from './entries.js';
import { payslipChanged } from './events.js';
import { judge } from './judge.js';
import { fileNameOf, namesOf } from './queries.js';
import { withdraw } from './withdraw.js';

const payslipOf = (tx, batch, entry, seq) => ({
    id: entry.replaces?.id ?? randomUUID(),
    seq,
    companyId: batch.companyId,
    batchId: batch.id,
    currency: batch.currency,
    ...Object.fromEntries(
        ['employeeId', 'year', 'month', 'label', 'netMinor', 'fileId', 'sha256', 'checked'].map((key) => [
            key,
            entry[key],
        ]),
    ),
    viewedAt: null,
    uploadedAt: tx.now(),
});

/** Turns entries into payslips, each with its one notice. A replaced payslip keeps its id and its history. */
async function deliver(tx, batch, entries) {
    if (entries.length === 0) return;
    const replaced = entries.map(({ replaces }) => replaces).filter((rival) => rival?.id);
    await withdraw(tx, batch, replaced, 'replaced');
    const seqs = await tx.nextSeqs(entries.length);
    const payslips = entries.map((entry, at) => payslipOf(tx, batch, entry, seqs[at]));
    if (replaced.length > 0)
        await tx.db
            .deleteFrom('payslips')
            .where(
                'id',
                'in',
                replaced.map(({ id }) => id),
            )
            .execute();
    await tx.db.insertInto('payslips').values(payslips).execute();

    const names = await namesOf(
        tx,
        payslips.map(({ employeeId }) => employeeId),
    );
    const notices = [];
    for (const [at, payslip] of payslips.entries()) {
        const { id, companyId, employeeId, fileId } = payslip;
        const subject = { subjectType: 'payslip', subjectId: id };
        const isCorrection = id === entries[at].replaces?.id;
        await moveFile(tx, fileId, {
            ...subject,
            name: fileNameOf({ ...payslip, fullName: names.get(employeeId) }),
        });
        payslipChanged(tx, isCorrection ? 'updated' : 'created', payslip);
        const title = isCorrection ? 'Corrected payslip' : 'New payslip';
        notices.push({
            companyId,
            employeeId,
            kind: 'payslip',
            ...subject,
            title,
            body: payslipTitle(payslip),
        });
        Object.assign(entries[at], { state: 'saved', payslipId: id });
    }
    await notifyEach(tx, notices);
}

/**
 * Takes entries as far as they can go, and saves them in place of what they were `before`. In a published batch
 * those that are ready reach their owners. No two of them may replace the same thing.
 */
export async function advance(tx, batch, before, entries) {
    const judged = (await judge(tx, batch, entries)).map((entry) => ({ ...entry }));
    const ousted = judged.map(({ replaces }) => replaces).filter((rival) => rival && !rival.id);
    const all = [...judged, ...ousted.map((entry) => ({ ...entry, state: 'replaced' }))];
    if (batch.state === 'published')
        await deliver(
            tx,
            batch,
            judged.filter(({ state }) => state === 'ready'),
        );

    const spent = all.filter(
        ({ state, fileId }) => fileId && ['unchanged', 'discarded', 'replaced'].includes(state),
    );
    // A caller's own upload stays theirs, so that the same call can be made again.
    await deleteFiles(
        tx,
        spent.filter(({ isUpload }) => !isUpload).map(({ fileId }) => fileId),
    );
    spent.forEach((entry) => (entry.fileId = null));
    await saveEntries(tx, [...before, ...ousted], all);
    return all;
}
