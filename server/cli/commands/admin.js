import { dataOption, withHub } from '../options.js';

/** Runs `help(ctx, { email, companyId })`, and prints its result as JSON or as `tell` words it. */
async function helpAdmin(flags, help, tell) {
    const [{ emailField, idField }, { parseInput }] = await Promise.all([
        import('../../../rules/fields.js'),
        import('../../platform/http/schemas.js'),
    ]);
    const email = parseInput(emailField, flags.email);
    const companyId = parseInput(idField.optional(), flags.company);
    const result = await withHub(flags, (ctx) => help(ctx, { email, companyId }));
    console.log(flags.json ? JSON.stringify(result) : tell({ email, ...result }));
}

const giveCode = async (flags) =>
    helpAdmin(
        flags,
        (await import('../../core/people/index.js')).newCodeForAdmin,
        ({ email, inviteCode }) =>
            `${email} chooses a new password under "I have a code" with ${inviteCode}.`,
    );

const resetFactor = async (flags) =>
    helpAdmin(
        flags,
        (await import('../../features/accounts/index.js')).resetFactorOfAdmin,
        ({ email }) =>
            `${email} now signs in with their password alone, and can set up a second factor again.`,
    );

export function define(program) {
    const admin = program.command('admin').description('help admins');
    const command = (name, description, printed) =>
        admin
            .command(name)
            .description(description)
            .addOption(dataOption())
            .requiredOption('--email <address>', "the admin's e-mail address")
            .option('--company <id>', 'their company, where the address is an admin of several')
            .option('--json', `print ${printed}`);
    command('code', 'give a locked-out admin a code for a new password', '{companyId, inviteCode}').action(
        giveCode,
    );
    command('reset-second-factor', "turn off a locked-out admin's second factor", '{companyId}').action(
        resetFactor,
    );
}
