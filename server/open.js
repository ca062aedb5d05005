import { openContext } from './platform/context.js';
import { createLog } from './platform/log.js';
import { loadRegistry } from './registry.js';

/** Opens the database and stores, migrated and ready for actions. Nothing listens and no job runs. */
export const openHub = async (settings, { clock = Date.now, log = createLog(settings), isServer } = {}) =>
    openContext({ settings, log, clock, isServer, registry: await loadRegistry() });
