import { INVITE_DAYS } from '../../../../rules/accounts.js';
import { HOUR, dayIn, later, shiftDay } from '../../../../rules/days.js';
import { inChunks } from '../../../platform/database/rows.js';
import { conflict } from '../../../platform/errors.js';
import { worded, writeLongPdf } from '../../../platform/pdf/writer.js';
import { word } from '../../../platform/wording.js';
import { letterheadOf } from '../../../core/company/index.js';
import { claimFiles, deleteFiles, storeFiles } from '../../../core/files/index.js';
import { companyOf } from '../../../core/people/index.js';
import { inHandOutOrder, withCodes } from '../codes.js';
import { letter } from '../wording.js';
import { letterBlocks } from './page.js';
import { addressees, runsOf } from './runs.js';

const LETTERS_A_PART = 100;
const KEPT_MS = HOUR;

/** Resolves to whether the run is still wanted. */
const update = (ctx, { id }, fields) =>
    ctx.transaction(async ({ db }) => {
        const run = db
            .updateTable('welcomeLetters')
            .set(fields)
            .where('id', '=', id)
            .where('state', '=', 'making');
        return (await run.executeTakeFirst()).numUpdatedRows > 0n;
    });

async function writeLetters(ctx, run, author, { choice, origin, language }) {
    const company = await companyOf(ctx, author);
    const ids = await inHandOutOrder(addressees(ctx, author, choice));
    // The last day on which a code works from morning to night.
    const lastDay = shiftDay(dayIn(company.timeZone, ctx.now()), INVITE_DAYS - 1);
    const pageOf = (person) => [
        { newPage: true },
        ...worded(letterBlocks(person, { company, origin, lastDay }), ctx.languages.of(person, company)),
    ];
    const title = word(letter.fileName(), ctx.languages.of({ language }, company));
    const document = { title, letterhead: await letterheadOf(ctx, author), footer: null };
    let done = 0;
    return ctx.scratch.use(async (newPath) => {
        const pdf = await writeLongPdf(ctx, document, {
            newPath,
            parts: inChunks(ids, LETTERS_A_PART),
            blocksOf: async (some) => (await withCodes(ctx, author, some)).flatMap(pageOf).slice(1),
            async onPart({ length }) {
                const progress = { done: (done += length), total: ids.length };
                if (!(await update(ctx, run, progress))) throw conflict(letter.noOne(), 'replaced');
            },
        });
        const [file] = await storeFiles(ctx, author, [{ ...pdf, name: `${title}.pdf` }]);
        return file.id;
    });
}

/** The job. A run that fails is not tried again, since its admin is waiting to hear. */
export async function makeLetters(ctx, { id, ...order }) {
    const run = await runsOf(ctx).where('id', '=', id).where('state', '=', 'making').executeTakeFirst();
    if (!run) return;
    const author = { id: run.authorId, companyId: run.companyId };
    const fileId = await writeLetters(ctx, run, author, order).catch((error) => {
        if (error.code !== 'replaced') ctx.log.error({ err: error }, 'welcome letters failed');
        return null;
    });
    await ctx.transaction(async (tx) => {
        const expiresAt = later(tx.now(), KEPT_MS);
        const fileIds = fileId ? [fileId] : [];
        if (!(await update(tx, run, { state: fileId ? 'ready' : 'failed', fileId, expiresAt })))
            return deleteFiles(tx, fileIds);
        await claimFiles(tx, author, fileIds, {
            purposes: ['document'],
            subjectType: 'welcomeLetters',
            subjectId: id,
        });
        return tx.enqueue('roster.endLetters', { id }, { runAt: expiresAt });
    });
}
