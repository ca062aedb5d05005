import { phrases } from '../../../rules/wording.js';
import { forgetInAudit } from '../../core/audit/index.js';
import { eraseEntriesOf } from '../../core/batches/index.js';
import { deleteFiles } from '../../core/files/index.js';
import { withdrawNotices } from '../../core/notices/index.js';
import { forgetOpens } from '../../core/opens/index.js';
import { mentionsAny } from '../../platform/database/mentions.js';
import { json } from '../../platform/database/rows.js';
import { payslipBatches } from './batchKind.js';
import { payslipFilesOf } from './queries.js';

const say = phrases('payslipErasure', { title: 'Payslips' });

/** The problems of a table of amounts quote its rows. */
async function forgetAmountProblems(tx, { companyId }, texts) {
    const batches = tx.db.selectFrom('batches').select(['id', 'details']).where('companyId', '=', companyId);
    for (const { id, details } of await batches
        .where('type', '=', payslipBatches.type)
        .where(mentionsAny(tx, 'details', texts))
        .execute()) {
        const amountProblems = details.amountProblems?.filter(
            (problem) => !texts.some((text) => json(problem.message).includes(text)),
        );
        await tx.db
            .updateTable('batches')
            .set({ details: json({ ...details, amountProblems }) })
            .where('id', '=', id)
            .execute();
    }
}

export const holdings = {
    payslips: {
        title: say.title,
        rowsOf: (ctx, { id }) =>
            ctx.db
                .selectFrom('payslips')
                .innerJoin('files', 'files.id', 'payslips.fileId')
                .select([
                    'uploadedAt as at',
                    'files.name as text',
                    'year',
                    'month',
                    'netMinor',
                    'currency',
                    'viewedAt',
                ])
                .where('employeeId', '=', id)
                .where('recalledAt', 'is', null),
        filesOf: (ctx, person, viewer) => payslipFilesOf(ctx, viewer, person.id),
        retained: {
            kindsOf: () => [{ kind: 'payslips', name: say.title() }],
            rowsOf: (ctx) =>
                ctx.db.selectFrom('payslips').select('employeeId').where('recalledAt', 'is', null),
        },
        async erase(tx, { person, aliases = [] }) {
            const payslips = await tx.db
                .deleteFrom('payslips')
                .where('employeeId', '=', person.id)
                .returning(['id', 'fileId'])
                .execute();
            const ids = payslips.map(({ id }) => id);
            await deleteFiles(
                tx,
                payslips.map(({ fileId }) => fileId),
            );
            await eraseEntriesOf(tx, person, payslipBatches.type);
            await tx.db.deleteFrom('payslipTableAmounts').where('employeeId', '=', person.id).execute();
            await forgetAmountProblems(tx, person, [person.employeeNumber, ...aliases]);
            for (const id of ids) await forgetOpens(tx, id);
            await withdrawNotices(tx, person.companyId, ids);
            await forgetInAudit(tx, ids);
        },
    },
};
