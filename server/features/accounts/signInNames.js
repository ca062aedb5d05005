import { foldText } from '../../../rules/text.js';
import { numberKeyOf } from '../../core/people/index.js';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

/** The ids of the companies that a caller can mean by an id or a name. A wrong one is just a failed sign-in. */
async function companiesMeant(ctx, company) {
    const companies = await ctx.db.selectFrom('companies').select(['id', 'name']).execute();
    if (companies.length > 1 && !company) throw invalid(say.companyNeeded(), 'company_needed');
    const isMeant = ({ id, name }) => [id, foldText(name)].includes(foldText(company));
    return (companies.length > 1 ? companies.filter(isMeant) : companies).map(({ id }) => id);
}

/**
 * The `accounts` that a sign-in can mean, current ones first, and the `name` under which guesses at them count.
 * An address may have an account in several companies, and an old company may have both 123 and 000123.
 */
export async function accountsNamed(ctx, { email, employeeNumber, company }) {
    const people = ctx.db
        .selectFrom('employees')
        .selectAll()
        .orderBy((eb) => eb('status', '=', 'deactivated'));
    if (email)
        return { name: email, accounts: await people.where('email', '=', email).orderBy('status').execute() };
    const [numberKey, companyIds] = [numberKeyOf(employeeNumber), await companiesMeant(ctx, company)];
    const accounts = await people
        .where('numberKey', '=', numberKey)
        .where('companyId', 'in', ['', ...companyIds])
        .orderBy((eb) => eb('employeeNumber', '!=', employeeNumber))
        .execute();
    return { name: `${numberKey} at ${companyIds.join() || foldText(company ?? '')}`, accounts };
}
