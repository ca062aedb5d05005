import { randomUUID } from 'node:crypto';
import { lookUp } from '../../../rules/wording.js';
import { queueLetters } from '../../core/delivery/index.js';
import { moveFiles } from '../../core/files/index.js';
import { notifyEach, withdrawNotices } from '../../core/notices/index.js';
import { fileWithdrawn, payslipChanged } from './events.js';
import { fileNameOf, livePayslips, namesOf } from './queries.js';
import { say, titleOf } from './wording.js';

const FROM_ENTRY = [
    ...['companyId', 'batchId', 'employeeId', 'year', 'month', 'label'],
    ...['netMinor', 'fileId', 'sha256', 'checked', 'viewedAt'],
];

const subjectOf = ({ subjectId }) => ({ subjectType: 'payslip', subjectId });
const idsOf = (entries) => entries.map(({ subjectId }) => subjectId);

/** Makes a payslip of each entry, which has its `currency`, with one notice whose title is `titleFor(entry)`. */
async function addPayslips(tx, entries, titleFor) {
    if (entries.length === 0) return;
    const seqs = await tx.nextSeqs(entries.length);
    const payslips = entries.map((entry, at) => ({
        ...Object.fromEntries(FROM_ENTRY.map((key) => [key, entry[key] ?? null])),
        id: entry.subjectId,
        seq: seqs[at],
        currency: entry.currency,
        uploadedAt: entry.sentAt,
    }));
    await tx.db.insertInto('payslips').values(payslips).execute();
    const names = await namesOf(
        tx,
        entries.map(({ employeeId }) => employeeId),
    );
    const fileOf = (entry) => ({
        id: entry.fileId,
        ...subjectOf(entry),
        name: fileNameOf({ ...entry, fullName: names.get(entry.employeeId) }),
    });
    await moveFiles(tx, entries.map(fileOf));
    const noticeOf = (entry) => ({
        companyId: entry.companyId,
        employeeId: entry.employeeId,
        kind: 'payslip',
        ...subjectOf(entry),
        title: titleFor(entry),
        body: lookUp('payslip', entry.subjectId, 'title'),
    });
    await notifyEach(tx, entries.map(noticeOf));
    payslips.forEach((payslip, at) =>
        payslipChanged(tx, entries[at].replaces ? 'updated' : 'created', payslip),
    );
}

/** A correction takes over its payslip's id. The earlier file goes back to its batch, where only HR can read it. */
async function setAside(tx, batch, replaced) {
    if (replaced.length === 0) return;
    await tx.db.deleteFrom('payslips').where('id', 'in', idsOf(replaced)).execute();
    await withdrawNotices(tx, batch.companyId, idsOf(replaced));
    await moveFiles(
        tx,
        replaced.map(({ fileId, batchId }) => ({ id: fileId, subjectType: batch.type, subjectId: batchId })),
    );
    for (const { employeeId, fileId } of replaced) fileWithdrawn(tx, { ...batch, employeeId }, fileId);
}

export async function deliverPayslips(tx, sender, batch, entries) {
    await setAside(
        tx,
        batch,
        entries.flatMap(({ replaces }) => replaces ?? []),
    );
    await addPayslips(
        tx,
        entries.map((entry) => ({ ...entry, currency: batch.details.currency })),
        ({ replaces }) => (replaces ? say.corrected() : say.arrived()),
    );
    const letterOf = (entry) => ({
        companyId: batch.companyId,
        kind: 'payslip',
        ...subjectOf(entry),
        employeeIds: [entry.employeeId],
        params: { isCorrection: Boolean(entry.replaces) },
        priority: 'bulk',
    });
    await queueLetters(tx, entries.map(letterOf));
}

/** The e-mail names the month, and never the amount. One who has opened their payslip needs none. */
export async function payslipLetter(ctx, { letter: { subjectId, params }, company }) {
    const payslip = await livePayslips(ctx).selectAll().where('id', '=', subjectId).executeTakeFirst();
    if (!payslip || payslip.viewedAt) return null;
    const title = titleOf(payslip);
    return {
        subject: say.mailSubject({ title }),
        paragraphs: [say.mailText({ ...params, title, company: company.name })],
        path: `/payslips/${subjectId}`,
    };
}

const markRecalled = (tx, column, values) =>
    tx.db
        .updateTable('payslips')
        .set({ recalledAt: tx.now(), netMinor: null, label: null })
        .where(column, 'in', values)
        .where('recalledAt', 'is', null)
        .execute();

export const hidePayslipsOf = (tx, batch) => markRecalled(tx, 'batchId', [batch.id]);

async function currenciesOf(tx, entries) {
    const ids = [...new Set(entries.map(({ batchId }) => batchId))];
    const batches = await tx.db
        .selectFrom('batches')
        .select(['id', 'details'])
        .where('id', 'in', ids)
        .execute();
    return new Map(batches.map(({ id, details }) => [id, details.currency]));
}

/**
 * The rows stay, so that HR can still see who had opened them. An earlier payslip returns under a new id, so that
 * a recall that is sent twice does not take that one too.
 */
export async function withdrawPayslips(tx, { companyId }, entries) {
    await markRecalled(tx, 'id', idsOf(entries));
    await withdrawNotices(tx, companyId, idsOf(entries));
    for (const entry of entries) {
        fileWithdrawn(tx, entry, entry.fileId);
        payslipChanged(tx, 'removed', { ...entry, id: entry.subjectId });
    }
    const returning = entries.flatMap(({ earlier }) => earlier ?? []);
    if (returning.length === 0) return;
    returning.forEach((earlier) => (earlier.subjectId = randomUUID()));
    const currencies = await currenciesOf(tx, returning);
    await addPayslips(
        tx,
        returning.map((earlier) => ({ ...earlier, currency: currencies.get(earlier.batchId) })),
        () => say.restored(),
    );
}
