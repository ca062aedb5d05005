import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** Adds the service worker to the build, headed by the list of files that it must hold. */
export const serviceWorker = () => ({
    name: 'service-worker',
    async generateBundle(options, bundle) {
        const files = Object.keys(bundle)
            .filter((name) => /^assets\/.*\.(m?js|css|ttf)$/.test(name))
            .map((name) => `/app/${name}`)
            .sort();
        const version = createHash('sha256').update(files.join()).digest('hex').slice(0, 12);
        const worker = await readFile(new URL('./serviceWorker.js', import.meta.url), 'utf8');
        const source = `const BUILD = ${JSON.stringify({ version, files })};\n${worker}`;
        this.emitFile({ type: 'asset', fileName: 'service-worker.js', source });
    },
});
