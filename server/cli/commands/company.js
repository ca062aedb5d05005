import { dataOption, withHub } from '../options.js';

async function create(flags) {
    const [{ companySchema }, { parseInput }, { createCompany }] = await Promise.all([
        import('../../../rules/accounts.js'),
        import('../../platform/http/schemas.js'),
        import('../../features/accounts/index.js'),
    ]);
    const company = parseInput(companySchema, flags);
    const created = await withHub(flags, (ctx) => createCompany(ctx, company));
    console.log(
        flags.json
            ? JSON.stringify(created)
            : `Created ${company.name}. ${company.adminName} joins with the invite code ${created.inviteCode}.`,
    );
}

export const define = (program) =>
    program
        .command('company')
        .description('manage companies')
        .command('create')
        .description('create a company and invite its first admin')
        .addOption(dataOption())
        .requiredOption('--name <name>', "the company's name")
        .requiredOption('--admin-name <name>', "the first admin's full name")
        .requiredOption('--admin-email <address>', "the first admin's e-mail address")
        .option('--time-zone <zone>', 'an IANA time zone (default: UTC)')
        .option('--currency <code>', 'an ISO 4217 currency code (default: USD)')
        .option('--json', 'print {companyId, inviteCode}')
        .action(create);
