import { brandOf } from '../../core/company/index.js';

/** A stranger is shown the server's only company, or the one whose id they hold. Nothing lists the others. */
export async function entranceOf(ctx, companyId) {
    const companies = ctx.db.selectFrom('companies').selectAll();
    const some = await companies.limit(2).execute();
    const named = companyId && (await companies.where('id', '=', companyId).executeTakeFirst());
    const company = some.length === 1 ? some[0] : named;
    return { isSetUp: some.length > 0, company: company ? brandOf(company) : null };
}
