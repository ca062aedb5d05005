import { lookUp } from '../../../rules/wording.js';
import { audit } from '../../core/audit/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { countOf, hasAny, json } from '../../platform/database/rows.js';
import { conflict } from '../../platform/errors.js';
import { alertModerators, moveTarget, saveCase } from './cases.js';
import { reportById } from './queries.js';
import { contentOf, lockTarget } from './targets.js';
import { say } from './wording.js';

const REPORTS_THAT_HIDE = 3;

/** What follows from a target's `count`th open report. No number of them takes a must-read or an urgent notice from its readers. */
async function actOnReports(tx, target, caseId, count) {
    const { noun, row } = target;
    if (row.requiresAck && [1, REPORTS_THAT_HIDE].includes(count)) {
        await withdrawNotices(tx, row.companyId, [caseId]);
        await alertModerators(tx, target, caseId, {
            title: say.mustReadReported({ count }),
            body: say.staysUp(),
        });
    }
    if (row.requiresAck || row.urgent || count < REPORTS_THAT_HIDE) return;
    await moveTarget(tx, target, caseId, 'hidden', say.byColleagues());
    const title = say.hiddenForReview({ noun, count });
    await alertModerators(tx, target, caseId, { title, body: say.decide(), exceptId: row.authorId });
}

const reportsIn = (tx, caseId) => tx.db.selectFrom('reports').where('caseId', '=', caseId);

export const addReport = (ctx, viewer, { id, reason, ...ids }) =>
    ctx.transaction(async (tx) => {
        const owner = { reporterId: viewer.id };
        const reportId = await createOnce(tx, { table: 'reports', id, owner }, async (newId) => {
            const target = await lockTarget(tx, viewer, ids);
            const { noun, row } = target;
            if (row.state === 'hidden') throw conflict(say.alreadyHidden({ noun }));
            const caseId = await saveCase(tx, target, 'open');
            if (await hasAny(reportsIn(tx, caseId).where('reporterId', '=', viewer.id)))
                throw conflict(say.alreadyReported({ noun }), 'already_reported');
            const report = { reason, content: json(contentOf(row)), status: 'open', createdAt: tx.now() };
            await tx.db
                .insertInto('reports')
                .values({ id: newId, caseId, ...owner, ...report })
                .execute();
            await actOnReports(
                tx,
                target,
                caseId,
                await countOf(reportsIn(tx, caseId).where('status', '=', 'open')),
            );
        });
        return reportById(tx, reportId);
    });

const VERDICTS = {
    hide: { state: 'hidden', status: 'hidden', done: 'hidden', line: say.hid, why: say.byHr },
    restore: { state: 'visible', status: 'kept', done: 'restored', line: say.restored, why: say.reviewed },
};

/** HR's decision, `hide` or `restore`. Either resolves the open reports. Returns the post or comment. */
export const decide = (ctx, viewer, ids, verdict) =>
    ctx.transaction(async (tx) => {
        const { state, status, done, line, why } = VERDICTS[verdict];
        const target = await lockTarget(tx, viewer, ids);
        const { noun, row } = target;
        const caseId = await saveCase(tx, target, status);
        await tx.db.updateTable('reports').set({ status: 'resolved' }).where('caseId', '=', caseId).execute();
        if (row.state === state) return target.view(row);
        const summary = line({ noun, name: lookUp('person', row.authorId) });
        await audit(tx, viewer, { action: `${noun}.${done}`, subjectId: row.id, summary });
        return target.view(await moveTarget(tx, target, caseId, state, why()));
    });
