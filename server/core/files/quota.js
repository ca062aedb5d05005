import { DAY, later } from '../../../rules/days.js';
import { MEGABYTE } from '../../../rules/files.js';
import { tooLarge } from '../../platform/errors.js';
import { needsRight } from './access.js';
import { say } from './wording.js';

const MEGABYTES_A_DAY = 500;
const MEGABYTES_IN_ALL = 5000;
// So that the number of files is bounded too.
const LEAST_BYTES_A_FILE = 64 * 1024;

/** What a file that stores `bytes` counts for. The purposes that need a right carry whole payrolls, and do not count. */
export const quotaBytesOf = (purpose, bytes) =>
    needsRight(purpose) ? null : Math.max(bytes, LEAST_BYTES_A_FILE);

/** Refuses the transaction if it takes the viewer's files past their quota. What is deleted no longer counts. */
export async function checkQuota(tx, viewer) {
    await tx.lock(`quota ${viewer.id}`);
    const { today, inAll } = await tx.db
        .selectFrom('files')
        .select(({ fn }) => [
            fn.sum('quotaBytes').filterWhere('createdAt', '>', later(tx.now(), -DAY)).as('today'),
            fn.sum('quotaBytes').as('inAll'),
        ])
        .where('uploaderId', '=', viewer.id)
        .where('quotaBytes', 'is not', null)
        .executeTakeFirstOrThrow();
    if (inAll > MEGABYTES_IN_ALL * MEGABYTE)
        throw tooLarge(say.quotaInAll({ most: MEGABYTES_IN_ALL }), 'quota_reached');
    if (today > MEGABYTES_A_DAY * MEGABYTE)
        throw tooLarge(say.quotaToday({ most: MEGABYTES_A_DAY }), 'quota_reached');
}
