import { existsSync } from 'node:fs';
import { SetupError, readSettings } from '../../platform/settings.js';
import { sqlitePathOf } from '../../platform/storage.js';
import { dataOption, withHub } from '../options.js';

function sentenceOf({ name, fault, number, hash }) {
    if (fault) return `${name}: ${fault}.`;
    return number === 0
        ? `${name}: nothing has been confirmed.`
        : `${name}: holds to line ${number}, ${hash}`;
}

async function verify({ hash, ...flags }) {
    const { verifyRecords } = await import('../../core/confirmations/index.js');
    const settings = readSettings(flags);
    const isThere = settings.databaseUrl || existsSync(sqlitePathOf(settings));
    const results = isThere
        ? await withHub(flags, (ctx) => verifyRecords(ctx, hash?.trim().toLowerCase()))
        : [];
    if (results.length === 0)
        throw new SetupError('There is no company here. Check --data and HR_HUB_DATABASE_URL.');
    for (const result of results) console.log(sentenceOf(result));
    const holder = results.find(({ soughtNumber }) => soughtNumber);
    if (holder) console.log(`That hash is line ${holder.soughtNumber} of ${holder.name}.`);
    else if (hash) console.log('That hash is in no record that holds.');
    if (results.some(({ fault }) => fault) || (hash && !holder)) process.exitCode = 1;
}

export const define = (program) =>
    program
        .command('verify')
        .description('check that no confirmation has been altered or removed')
        .addOption(dataOption())
        .option('--hash <hash>', "a certificate's latest hash, which the record must still have")
        .action(verify);
