import { dataOption, withHub } from '../options.js';

async function giveCode(flags) {
    const [{ emailField, idField }, { parseInput }, { newCodeForAdmin }] = await Promise.all([
        import('../../../rules/fields.js'),
        import('../../platform/http/schemas.js'),
        import('../../core/people/index.js'),
    ]);
    const email = parseInput(emailField, flags.email);
    const companyId = parseInput(idField.optional(), flags.company);
    const given = await withHub(flags, (ctx) => newCodeForAdmin(ctx, { email, companyId }));
    console.log(
        flags.json
            ? JSON.stringify(given)
            : `${email} chooses a new password under "I have an invite code" with ${given.inviteCode}.`,
    );
}

export const define = (program) =>
    program
        .command('admin')
        .description('help admins')
        .command('code')
        .description('give a locked-out admin a code for a new password')
        .addOption(dataOption())
        .requiredOption('--email <address>', "the admin's e-mail address")
        .option('--company <id>', 'their company, where the address is an admin of several')
        .option('--json', 'print {companyId, inviteCode}')
        .action(giveCode);
