import { Option } from 'commander';
import { readSettings } from '../platform/settings.js';

export const dataOption = () => new Option('--data <dir>', 'the data folder (default: ./data)');

/** Runs a command's work on the installation that its flags name. */
export async function withHub(flags, work) {
    const { openHub } = await import('../open.js');
    const ctx = await openHub(readSettings(flags));
    try {
        return await work(ctx);
    } finally {
        await ctx.close();
    }
}
