import { dayIn } from '../../../rules/days.js';
import { lookUp } from '../../../rules/wording.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { countOf } from '../../platform/database/rows.js';
import { conflict, invalid } from '../../platform/errors.js';
import { peopleIn } from '../audiences/index.js';
import { audit } from '../audit/index.js';
import { claimFiles } from '../files/index.js';
import { notify } from '../notices/index.js';
import { ownPeople, tellingVisibleTo } from './access.js';
import { attentionChanged, tellManagers } from './events.js';
import { runHooks } from './hooks.js';
import { appendLines, factsOf } from './record.js';
import { asOfToday, idsOf, readersOf } from './standings.js';
import { lockSubject } from './subjects.js';
import { inPerson, say } from './wording.js';

/*
 * A telling is one person's word that they told others face to face. It gives each of those a line of the kind `told`,
 * which is never a confirmation, and a row of `toldPeople`, which takes them off the missing. A mistake is taken back
 * with a line of the kind `untold`.
 */

const TELLINGS_LISTED = 20;

export function remarkOnTelling({ kind, details: { day, recorderId, fileHash } }) {
    const name = lookUp('person', recorderId);
    if (kind === 'told') return inPerson.told({ day, name, hasSheet: Boolean(fileHash) });
    return kind === 'untold' && inPerson.untold({ name });
}

/** The subject as it is now, held against changes, once these people are known to be the viewer's and in its audience. */
async function lockFor(tx, viewer, { subjectId }, employeeIds) {
    const subject = await lockSubject(tx, subjectId);
    if (!subject?.isLive) throw conflict(inPerson.withdrawn());
    const known = peopleIn(tx, subject.companyId, subject.audience)
        .where('employees.id', 'in', employeeIds)
        .where(ownPeople(viewer, subject));
    if ((await countOf(known)) < new Set(employeeIds).size) throw invalid(inPerson.notYours());
    return asOfToday(tx, subject);
}

async function writeLines(tx, viewer, subject, { employeeIds, kind, version, details }) {
    const line = {
        ...(await factsOf(tx, subject, version)),
        kind,
        details: { recorderId: viewer.id, ...details },
    };
    await appendLines(
        tx,
        employeeIds.map((employeeId) => ({ ...line, employeeId })),
    );
    const { companyId, subjectType, subjectId } = subject;
    const to = { employeeIds };
    const title = lookUp('subject', subjectId);
    await notify(tx, {
        companyId,
        subjectType,
        subjectId,
        to,
        kind: 'reminder',
        title,
        body: remarkOnTelling(line),
    });
    const summary = inPerson[`${kind}Audit`]({ count: employeeIds.length, title });
    await audit(tx, viewer, { action: `record.${kind}`, subjectId, summary });
    attentionChanged(tx, companyId, { to });
    await tellManagers(tx, subject);
}

function checkTelling(subject, { version, day }) {
    if (version > subject.version) throw invalid(say.noVersion());
    if (version < subject.ackVersion) throw conflict(inPerson.outdated(), 'version_outdated');
    if (day > subject.today || day < subject.askedDay)
        throw invalid(inPerson.badDay({ first: subject.askedDay }));
}

async function addTelling(tx, viewer, subject, { id, version, day, fileId = null, ...among }) {
    checkTelling(subject, { version, day });
    await runHooks(tx, 'checkTelling', { subject });
    const missing = readersOf(tx, subject, { ...among, standing: 'missing' });
    const employeeIds = await idsOf(missing.where('employees.id', '!=', viewer.id));
    if (employeeIds.length === 0) throw conflict(inPerson.noOne());
    const { subjectId } = subject;
    const claim = { purposes: ['attachment'], subjectType: 'telling', subjectId: id };
    const [file] = await claimFiles(tx, viewer, fileId ? [fileId] : [], claim);
    await tx.db
        .insertInto('tellings')
        .values({
            id,
            subjectId,
            authorId: viewer.id,
            day,
            fileId,
            told: employeeIds.length,
            createdAt: tx.now(),
        })
        .execute();
    await tx.db
        .insertInto('toldPeople')
        .values(employeeIds.map((employeeId) => ({ subjectId, employeeId, version, day })))
        .onConflict((clash) => clash.columns(['subjectId', 'employeeId']).doUpdateSet({ version, day }))
        .execute();
    const details = { day, fileHash: file?.sha256 };
    await writeLines(tx, viewer, subject, { employeeIds, kind: 'told', version, details });
}

const tellingsOf = (ctx, viewer, { subjectId }) =>
    ctx.db
        .selectFrom('tellings')
        .innerJoin('employees', 'employees.id', 'tellings.authorId')
        .selectAll('tellings')
        .select('employees.fullName as recorderName')
        .where('tellings.subjectId', '=', subjectId)
        .where(tellingVisibleTo(ctx, viewer));

/** The latest tellings, and every one that has a signed sheet. */
export async function listTellings(ctx, viewer, subject) {
    const all = await tellingsOf(ctx, viewer, subject).orderBy('tellings.createdAt', 'desc').execute();
    return all.filter(({ fileId }, at) => fileId || at < TELLINGS_LISTED);
}

/** Records that people were told. Those who are not missing are passed over, and so is the viewer. */
export const recordTelling = (ctx, viewer, given, { id, ...fields }) =>
    ctx.transaction(async (tx) => {
        const subject = await lockFor(tx, viewer, given, fields.employeeIds);
        const owner = { authorId: viewer.id, subjectId: subject.subjectId };
        const tellingId = await createOnce(tx, { table: 'tellings', id, owner }, (newId) =>
            addTelling(tx, viewer, subject, { day: dayIn(subject.timeZone, tx.now()), ...fields, id: newId }),
        );
        return tellingsOf(tx, viewer, subject).where('tellings.id', '=', tellingId).executeTakeFirstOrThrow();
    });

/** Counts people as missing again who were recorded as told by mistake. */
export const takeBackTelling = (ctx, viewer, given, among) =>
    ctx.transaction(async (tx) => {
        const subject = await lockFor(tx, viewer, given, among.employeeIds);
        const employeeIds = await idsOf(readersOf(tx, subject, { ...among, standing: 'told' }));
        if (employeeIds.length === 0) return;
        await tx.db
            .deleteFrom('toldPeople')
            .where('subjectId', '=', subject.subjectId)
            .where('employeeId', 'in', employeeIds)
            .execute();
        await writeLines(tx, viewer, subject, { employeeIds, kind: 'untold', version: subject.version });
    });
