import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { filesIn } from '../../scripts/lib/files.js';
import { root } from '../../scripts/lib/run.js';

const require = createRequire(import.meta.url);
const PACKAGE = '@react-native-vector-icons/fontawesome5';

/** Writes the icon font with only the icons whose names stand whole, in quotes, in the app. Returns its path. */
export async function writeIconFont() {
    const sources = await Promise.all(filesIn('app/src').map((file) => readFile(join(root, file), 'utf8')));
    const quoted = new Set(sources.join().match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g));
    const glyphs = Object.entries(require(`${PACKAGE}/glyphmaps/FontAwesome5_solid.json`));
    const used = glyphs.filter(([name]) => quoted.has(name)).map(([, code]) => code);
    const whole = await readFile(require.resolve(`${PACKAGE}/fonts/FontAwesome5_Solid.ttf`));
    const path = join(root, 'node_modules/.cache/hr-hub-web/icons.ttf');
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, await subsetFont(whole, String.fromCodePoint(...used)));
    return path;
}
