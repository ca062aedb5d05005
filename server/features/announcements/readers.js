import { peopleIn } from '../../core/audiences/index.js';
import { companyOf } from '../../core/people/index.js';
import { inScope } from '../../core/permissions/index.js';
import { countAll } from '../../platform/database/rows.js';

/** How many of the viewer's own people in an audience read each language, the commonest first. */
export async function countByLanguage(ctx, viewer, audience) {
    const company = await companyOf(ctx, viewer);
    const rows = await peopleIn(ctx, viewer.companyId, audience)
        .where(inScope(viewer, 'announce'))
        .select(['language', 'deviceLanguage', countAll])
        .groupBy(['language', 'deviceLanguage'])
        .execute();
    const counts = new Map();
    for (const row of rows) {
        const { code } = ctx.languages.of(row, company);
        counts.set(code, (counts.get(code) ?? 0) + row.count);
    }
    return [...counts]
        .map(([code, count]) => ({ code, count }))
        .sort((one, other) => other.count - one.count);
}
