#!/usr/bin/env node
import { program } from 'commander';
import { Refusal } from '../platform/errors.js';
import { IN_ENGLISH } from '../platform/languages.js';
import { loadFolder } from '../platform/loadFolder.js';
import { SetupError } from '../platform/settings.js';
import { word } from '../platform/wording.js';
import { version } from '../version.js';
import { SETTINGS_HELP } from './settingsHelp.js';

// Whatever the program writes is for its owner alone.
process.umask(0o077);

program.name('hr-hub').description("HR Hub's server").version(version).showHelpAfterError();
program.addHelpText('afterAll', ({ error }) => (error ? '' : SETTINGS_HELP));
for (const { define } of (await loadFolder(new URL('./commands/', import.meta.url))).values())
    define(program);

await program.parseAsync().catch((error) => {
    // Faults of the disk, the database and the store carry a code, and their message says enough.
    const isExplained = error instanceof SetupError || error.syscall || /^(SQLITE|STORE)_/.test(error.code);
    if (!isExplained && !(error instanceof Refusal)) throw error;
    console.error(error instanceof Refusal ? word(error.phrase, IN_ENGLISH) : error.message);
    process.exit(1);
});
