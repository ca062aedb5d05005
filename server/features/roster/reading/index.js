import { dayIn } from '../../../../rules/days.js';
import { json } from '../../../platform/database/rows.js';
import { runOnTable } from '../../../platform/tables/index.js';
import { ownUpload } from '../../../core/files/index.js';
import { companyOf } from '../../../core/people/index.js';

const worker = new URL('./roster.worker.js', import.meta.url);

async function rememberedChoices(ctx, { companyId }) {
    const rows = await ctx.db
        .selectFrom('rosterChoices')
        .selectAll()
        .where('companyId', '=', companyId)
        .execute();
    return Object.fromEntries(rows.map(({ key, choice }) => [key, choice.value]));
}

export async function rememberChoices(tx, { companyId }, choices) {
    for (const [key, value] of Object.entries(choices)) {
        const choice = json({ value });
        await tx.db
            .insertInto('rosterChoices')
            .values({ companyId, key, choice })
            .onConflict((clash) => clash.columns(['companyId', 'key']).doUpdateSet({ choice }))
            .execute();
    }
}

/** Reads an uploaded roster on a worker: see roster.worker.js. */
export async function readRoster(ctx, viewer, { fileId, columns, statuses }) {
    return runOnTable(ctx, await ownUpload(ctx, viewer, fileId, ['import']), worker, 'readRoster', {
        columns,
        statuses,
        remembered: await rememberedChoices(ctx, viewer),
        today: dayIn((await companyOf(ctx, viewer)).timeZone, ctx.now()),
        languages: ctx.languages.all.map(({ code }) => code),
    });
}
