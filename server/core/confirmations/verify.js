import { pagesOf } from '../../platform/database/steps.js';
import { contentHashOf, lineHashOf } from './hashes.js';
import { BY_NUMBER } from './lines.js';
import { EMPTY_HEAD, headOf } from './record.js';
import { trackedSubject } from './subjects.js';

const LINES_A_STEP = 2000;

/** Only what was one person's own can be erased, and it then says nothing at all. */
const wasErased = async (ctx, { subjectId, erasedAt, title, text, files }) =>
    Boolean(erasedAt) &&
    title === null &&
    text === null &&
    files.length === 0 &&
    Boolean((await trackedSubject(ctx, subjectId))?.employeeId);

/** Returns `(line) => boolean`: whether the version that a line names is there, and has that hash. */
function versionCheck(ctx) {
    const sound = new Set();
    return async ({ subjectId, version, contentHash }) => {
        const key = `${subjectId} ${version} ${contentHash}`;
        if (sound.has(key)) return true;
        const content = await ctx.db
            .selectFrom('subjectVersions')
            .selectAll()
            .where((eb) => eb.and({ subjectId, version, contentHash }))
            .executeTakeFirst();
        return (
            Boolean(content) &&
            (contentHashOf(content) === contentHash || (await wasErased(ctx, content))) &&
            Boolean(sound.add(key))
        );
    };
}

/** Someone who counts as having confirmed, and has no line for it. */
const unrecorded = (ctx, companyId) =>
    ctx.db
        .selectFrom('receipts')
        .innerJoin('employees', 'employees.id', 'receipts.employeeId')
        .select(['receipts.employeeId', 'receipts.subjectId'])
        .where('employees.companyId', '=', companyId)
        .where('acknowledgedVersion', 'is not', null)
        .where((eb) =>
            eb.not(
                eb.exists(
                    eb
                        .selectFrom('recordLines')
                        .select('number')
                        .whereRef('recordLines.subjectId', '=', 'receipts.subjectId')
                        .whereRef('recordLines.employeeId', '=', 'receipts.employeeId')
                        .whereRef('recordLines.version', '=', 'acknowledgedVersion')
                        .whereRef('recordLines.confirmedAt', '=', 'acknowledgedAt'),
                ),
            ),
        )
        .limit(1)
        .executeTakeFirst();

async function verifyCompany(ctx, companyId, soughtHash) {
    const linesOf = ctx.db.selectFrom('recordLines').selectAll().where('companyId', '=', companyId);
    const head = await headOf(ctx, { companyId });
    const hasItsVersion = versionCheck(ctx);
    let last = EMPTY_HEAD;
    let soughtNumber = null;
    const broken = (number, what) => ({ fault: `line ${number} ${what}` });
    for await (const lines of pagesOf(linesOf, BY_NUMBER, LINES_A_STEP))
        for (const line of lines) {
            const { number, hash } = line;
            if (number !== last.number + 1) return broken(last.number + 1, 'has been removed');
            if (hash !== lineHashOf(last.hash, line) || (number === head.number && hash !== head.hash))
                return broken(number, 'has been altered');
            if (!(await hasItsVersion(line)))
                return broken(number, 'names a version that has been altered or removed');
            if (hash === soughtHash) soughtNumber = number;
            last = line;
        }
    if (last.number < head.number) return broken(last.number + 1, 'has been removed');
    // A running server may have added lines meanwhile, and has then moved the head with them.
    const later = await headOf(ctx, { companyId });
    if (last.number > later.number) return broken(later.number + 1, 'was not added by HR Hub');
    const stray = await unrecorded(ctx, companyId);
    if (stray)
        return broken(
            last.number + 1,
            `is missing: ${stray.employeeId} has confirmed ${stray.subjectId} without one`,
        );
    return { number: last.number, hash: last.hash, soughtNumber };
}

/**
 * Checks every company's record. Resolves to `{ name, fault }` for one that does not hold, and otherwise to its last
 * line's `{ name, number, hash }` with the `soughtNumber` of the line that has `soughtHash`.
 */
export async function verifyRecords(ctx, soughtHash) {
    const results = [];
    for (const { id, name } of await ctx.db
        .selectFrom('companies')
        .select(['id', 'name'])
        .orderBy('name')
        .execute())
        results.push({ name, ...(await verifyCompany(ctx, id, soughtHash)) });
    return results;
}
