import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../cli/hr-hub.js', import.meta.url));

/** Runs a Node program until it prints an `http://` address. `stderr` is a stdio setting. */
export async function startListening(args, { env, stderr = 'inherit' } = {}) {
    const child = spawn(process.execPath, args, {
        env: { ...process.env, ...env },
        stdio: ['ignore', 'pipe', stderr],
    });
    const exited = once(child, 'exit');
    const url = await new Promise((resolve, reject) => {
        let printed = '';
        child.stdout.on('data', (chunk) => {
            const [address] = /http:\/\/[\d.]+:\d+(?=\D)/.exec((printed += chunk)) ?? [];
            if (address) resolve(address);
        });
        exited.then(([code]) => reject(new Error(`${args[0]} ended with ${code} before it listened.`)));
    });
    return {
        url,
        child,
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            await exited;
        },
    };
}

/** `hr-hub serve` in a process of its own, on an installation's `flags`. */
export const spawnHub = ({ data, databaseUrl, port = 0 }, { env, ...options } = {}) =>
    startListening([CLI, 'serve', '--data', data, '--port', String(port)], {
        ...options,
        env: { HR_HUB_DATABASE_URL: databaseUrl ?? '', ...env },
    });
