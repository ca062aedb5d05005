import { loadFolder } from './platform/loadFolder.js';

/**
 * Gathers what each `features/<name>/feature.js` declares: `routes`, `jobs`, `subjects`, `channels`,
 * `figures` (counts for the HR Console) and `attach(app, ctx)`. Adding a feature is adding a folder.
 */
export async function loadRegistry() {
    const features = [...(await loadFolder(new URL('./features/', import.meta.url), 'feature.js')).values()];
    const merged = (part) => Object.assign({}, ...features.map((feature) => feature[part]));
    return {
        routes: features.flatMap(({ routes = [] }) => routes),
        attachments: features.flatMap(({ attach = [] }) => attach),
        jobs: merged('jobs'),
        subjects: merged('subjects'),
        channels: merged('channels'),
        figures: merged('figures'),
    };
}
