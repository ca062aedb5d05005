import { writeFileSync } from 'node:fs';
import { BUILT_IN, cataloguesIn, readCatalogue } from '../server/platform/catalogues.js';
import { allMessages } from './lib/messages.js';

/* Gives each catalogue, built in or of the folder named, exactly the messages of the source. New ones are empty. */

const parts = Object.entries(allMessages());

for (const { code, path } of cataloguesIn(process.argv[2] ?? BUILT_IN)) {
    const catalogue = readCatalogue(path);
    const known = { ...catalogue.server, ...catalogue.app };
    for (const [part, messages] of parts)
        catalogue[part] = Object.fromEntries(messages.map((message) => [message, known[message] ?? '']));
    writeFileSync(path, `${JSON.stringify(catalogue, null, 4)}\n`);
    const missing = parts.flatMap(([, messages]) => messages).filter((message) => !known[message]);
    console.log(`${code}: ${missing.length} to translate`);
}
