import * as z from 'zod';
import { EVERYONE } from '../../../rules/audiences.js';
import { emit } from '../../platform/events.js';
import { auditEach } from '../../core/audit/index.js';
import { brandOf, brandSchema } from '../../core/company/index.js';
import { claimFiles, deleteFiles } from '../../core/files/index.js';
import { checkLanguage } from '../../core/languages/index.js';
import { companyOf, lockRoster } from '../../core/people/index.js';
import { say } from './wording.js';

export const settingsSchema = brandSchema.extend({
    timeZone: z.string(),
    currency: z.string(),
    language: z.string(),
});

export async function readSettings(ctx, viewer) {
    const company = await companyOf(ctx, viewer);
    return { ...company, ...brandOf(company), language: company.language ?? 'en' };
}

async function replaceLogo(tx, viewer, before, fileId) {
    const claim = { purposes: ['photo'], subjectType: 'company', subjectId: viewer.companyId };
    await claimFiles(tx, viewer, [fileId].filter(Boolean), claim);
    await deleteFiles(tx, [before.logoFileId].filter(Boolean));
}

const lineOf = (field, from, to) => ({
    action: `company.${field === 'logoFileId' ? 'logo' : field}`,
    summary: say[field](field === 'logoFileId' ? {} : { from, to }),
});

/** Nothing else is rewritten: days are stored as days, and each amount with its currency. */
export const changeSettings = (ctx, viewer, { hidesFirstSteps, ...given }) =>
    ctx.transaction(async (tx) => {
        checkLanguage(tx, given.language);
        await lockRoster(tx, viewer);
        const { companyId } = viewer;
        const before = await readSettings(tx, viewer);
        const changes = Object.entries(given).filter(([field, value]) => value !== before[field]);
        const columns = Object.fromEntries(changes);
        if ('logoFileId' in columns) await replaceLogo(tx, viewer, before, columns.logoFileId);
        if (hidesFirstSteps !== undefined) columns.firstStepsHiddenAt = hidesFirstSteps ? tx.now() : null;
        if (Object.keys(columns).length === 0) return before;
        await tx.db.updateTable('companies').set(columns).where('id', '=', companyId).execute();
        await auditEach(
            tx,
            viewer,
            changes.map(([field, value]) => lineOf(field, before[field], value)),
        );
        const to = { audience: EVERYONE };
        emit(tx, { companyId, type: 'company.changed', schema: z.object({}), data: {}, to });
        return readSettings(tx, viewer);
    });
