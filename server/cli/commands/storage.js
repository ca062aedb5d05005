import { resolve } from 'node:path';
import { readSettings } from '../../platform/settings.js';
import { dataOption } from '../options.js';

/** A command's settings, and where it logs and reports its progress. */
async function prepare(flags) {
    const settings = readSettings(flags);
    const { createLog } = await import('../../platform/log.js');
    return { settings, output: { log: createLog(settings), report: console.error } };
}

async function backup(file, flags) {
    const { settings, output } = await prepare(flags);
    await (
        await import('../../backup/backup.js')
    ).backUp(settings, resolve(file), { ...output, recipients: flags.recipient });
    console.log(`Backed up to ${file}`);
}

async function restore(file, flags) {
    const { settings, output } = await prepare(flags);
    await (
        await import('../../backup/restore.js')
    ).restore(settings, resolve(file), { ...output, identity: flags.identity });
    console.log(
        `Restored ${file} into ${settings.data}. Anyone who had an unused invite code needs a new one.`,
    );
}

async function move(flags) {
    const { settings, output } = await prepare(flags);
    const kept = await (await import('../../backup/move.js')).moveToPostgres(settings, output);
    console.log(`Moved. Serve with the same settings from now on. The old database is kept as ${kept}`);
}

export function define(program) {
    const command = (usage, description, action) =>
        program.command(usage).description(description).addOption(dataOption()).action(action);
    command(
        'backup <file>',
        'copy the database and files into one file, while the server runs',
        backup,
    ).option(
        '--recipient <key>',
        'encrypt to this age public key; repeat it for several',
        (key, keys = []) => [...keys, key],
    );
    command(
        'restore <file>',
        'verify a backup and restore it into an empty folder and database',
        restore,
    ).option('--identity <file>', 'the age key file that opens an encrypted backup');
    command('move-to-postgres', 'move a stopped SQLite installation to HR_HUB_DATABASE_URL', move);
}
