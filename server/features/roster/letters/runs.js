import * as z from 'zod';
import { createOnce } from '../../../platform/database/createOnce.js';
import { countOf } from '../../../platform/database/rows.js';
import { invalid, tooLarge } from '../../../platform/errors.js';
import { audit } from '../../../core/audit/index.js';
import { deleteFilesOf } from '../../../core/files/index.js';
import { checkPlace, employeesOf } from '../../../core/people/index.js';
import { WHOLE_COMPANY, can, CURRENT_STATUSES } from '../../../core/permissions/index.js';
import { letter } from '../wording.js';

/*
 * A run is one PDF of welcome letters. It holds codes that open accounts, so only the admin who asked can read it, each
 * download is audited, and it is deleted after an hour. An admin has one run at a time.
 */

const MOST_LETTERS = 20_000;

export const runSchema = z.object({
    id: z.string(),
    state: z.enum(['making', 'ready', 'failed']),
    done: z.int(),
    total: z.int(),
    fileId: z.string().nullable(),
    expiresAt: z.string().nullable(),
});

export const runsOf = (ctx) => ctx.db.selectFrom('welcomeLetters').selectAll();

export const latestRun = async (ctx, viewer) =>
    (await runsOf(ctx).where('authorId', '=', viewer.id).executeTakeFirst()) ?? null;

export const runSubject = {
    table: 'welcomeLetters',
    visibleTo: (ctx, viewer) => (eb) =>
        can(viewer, 'people', WHOLE_COMPANY) ? eb('welcomeLetters.authorId', '=', viewer.id) : eb.lit(false),
    async onFileLink(ctx, viewer) {
        const summary = letter.downloaded({ count: (await latestRun(ctx, viewer)).total });
        await ctx.transaction((tx) => audit(tx, viewer, { action: 'letters.exported', summary }));
    },
};

export const addressees = (ctx, viewer, { onlyNotJoined, onlyWithoutEmail, siteId, departmentId }) =>
    employeesOf(ctx, viewer)
        .where('status', 'in', onlyNotJoined ? ['invited'] : CURRENT_STATUSES)
        .$if(onlyWithoutEmail, (people) => people.where('employees.email', 'is', null))
        .$if(Boolean(siteId), (people) => people.where('siteId', '=', siteId))
        .$if(Boolean(departmentId), (people) => people.where('departmentId', '=', departmentId));

export const endRun = (ctx, { id }) =>
    ctx.transaction(async (tx) => {
        await tx.db.deleteFrom('welcomeLetters').where('id', '=', id).execute();
        await deleteFilesOf(tx, 'welcomeLetters', id);
    });

export const startRun = (ctx, viewer, { id, ...choice }) =>
    ctx.transaction(async (tx) => {
        await tx.lock(`welcomeLetters ${viewer.id}`);
        await checkPlace(tx, viewer, choice);
        const owner = { companyId: viewer.companyId, authorId: viewer.id };
        await createOnce(tx, { table: 'welcomeLetters', id, owner }, async (newId) => {
            const total = await countOf(addressees(tx, viewer, choice).clearSelect());
            if (total === 0) throw invalid(letter.noOne());
            if (total > MOST_LETTERS) throw tooLarge(letter.tooMany({ most: MOST_LETTERS }));
            const earlier = await latestRun(tx, viewer);
            if (earlier) await endRun(tx, earlier);
            const run = { id: newId, ...owner, state: 'making', done: 0, total };
            await tx.db.insertInto('welcomeLetters').values(run).execute();
            const { origin, language } = viewer;
            await tx.enqueue('roster.makeLetters', { id: newId, choice, origin, language: language.code });
            await audit(tx, viewer, { action: 'people.codes', summary: letter.made({ count: total }) });
        });
        return latestRun(tx, viewer);
    });
