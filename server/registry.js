import { loadFolder } from './platform/loadFolder.js';

const declaredIn = async (floor) => [
    ...(await loadFolder(new URL(`./${floor}/`, import.meta.url), 'feature.js')).values(),
];

/** Several modules may listen for one thing that happens. They become one job of that name, which calls each in turn. */
function jobsOfListeners(features) {
    const entries = features.flatMap(({ listeners = {} }) => Object.entries(listeners));
    const jobOf = (name) => async (ctx, payload) => {
        for (const [heard, listen] of entries) if (heard === name) await listen(ctx, payload);
    };
    return Object.fromEntries(entries.map(([name]) => [name, jobOf(name)]));
}

/**
 * Gathers what the `feature.js` of each folder in `core/` and `features/` declares: `routes`, `jobs`, `listeners`,
 * `subjects`, `lookups`, `holdings`, `letters`, `channels`, `postHooks`, `confirmHooks`, `figures` (the HR Console's counts, each `{ access, count }`) and
 * `attach(app, ctx)`. Adding a feature is adding a folder.
 */
export async function loadRegistry() {
    const features = [...(await declaredIn('core')), ...(await declaredIn('features'))];
    const merged = (part) => Object.assign({}, ...features.map((feature) => feature[part]));
    return {
        routes: features.flatMap(({ routes = [] }) => routes),
        attachments: features.flatMap(({ attach = [] }) => attach),
        postHooks: features.flatMap(({ postHooks = [] }) => postHooks),
        confirmHooks: features.flatMap(({ confirmHooks = [] }) => confirmHooks),
        jobs: { ...merged('jobs'), ...jobsOfListeners(features) },
        subjects: merged('subjects'),
        holdings: merged('holdings'),
        lookups: merged('lookups'),
        letters: merged('letters'),
        channels: merged('channels'),
        figures: merged('figures'),
    };
}
