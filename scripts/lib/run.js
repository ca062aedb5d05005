import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../../', import.meta.url));

/** Runs a program in the foreground, and throws if it fails. */
export function run(program, args, options) {
    const shell = program === 'npm' && process.platform === 'win32';
    const { status, error } = spawnSync(program, args, { cwd: root, stdio: 'inherit', shell, ...options });
    if (status !== 0) throw error ?? new Error(`${program} ${args.slice(0, 3).join(' ')} failed.`);
}
