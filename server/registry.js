import { loadFolder } from './platform/loadFolder.js';

const declaredIn = async (floor) => [
    ...(await loadFolder(new URL(`./${floor}/`, import.meta.url), 'feature.js')).values(),
];

/**
 * Gathers what the `feature.js` of each folder in `core/` and `features/` declares: `routes`, `jobs`, `subjects`,
 * `channels`, `figures` (counts for the HR Console) and `attach(app, ctx)`. Adding a feature is adding a folder.
 */
export async function loadRegistry() {
    const features = [...(await declaredIn('core')), ...(await declaredIn('features'))];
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
