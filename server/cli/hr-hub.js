#!/usr/bin/env node
import { program } from 'commander';
import { Refusal } from '../platform/errors.js';
import { loadFolder } from '../platform/loadFolder.js';
import { SetupError } from '../platform/settings.js';
import { version } from '../version.js';

// Whatever the program writes is for its owner alone.
process.umask(0o077);

program.name('hr-hub').description("HR Hub's server").version(version).showHelpAfterError();
for (const { define } of (await loadFolder(new URL('./commands/', import.meta.url))).values())
    define(program);

await program.parseAsync().catch((error) => {
    if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exit(1);
});
