import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { variableOf } from '../platform/settings.js';

export const CLI = fileURLToPath(new URL('../cli/hr-hub.js', import.meta.url));

/**
 * Runs a Node program until it prints an `http://` address. `stderr` is a stdio setting, and `under` a command
 * that runs the one after it.
 */
export async function startListening(args, { env, stderr = 'inherit', under = [] } = {}) {
    const [program, ...rest] = [...under, process.execPath, ...args];
    const child = spawn(program, rest, {
        env: { ...process.env, ...env },
        stdio: ['ignore', 'pipe', stderr],
    });
    const exited = once(child, 'exit');
    let printed = '';
    const url = await new Promise((resolve, reject) => {
        child.stdout.on('data', (chunk) => {
            const [address] = /http:\/\/[\d.]+:\d+(?=\D)/.exec((printed += chunk)) ?? [];
            if (address) resolve(address);
        });
        exited.then(([code]) => reject(new Error(`${args[0]} ended with ${code} before it listened.`)));
    });
    return {
        url,
        child,
        printed: () => printed,
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            return (await exited)[0];
        },
    };
}

/** The environment that gives a command these settings, and none from the developer's own. */
export const environmentOf = (flags) => ({
    ...Object.fromEntries(
        Object.keys(process.env)
            .filter((name) => name.startsWith('HR_HUB_'))
            .map((name) => [name, '']),
    ),
    ...Object.fromEntries(
        Object.entries(flags).map(([name, value]) => [variableOf(name), String(value ?? '')]),
    ),
});

/** `hr-hub serve` in a process of its own, on an installation's `flags`. */
export const spawnHub = (flags, { env, ...options } = {}) =>
    startListening([CLI, 'serve'], { ...options, env: { ...environmentOf({ port: 0, ...flags }), ...env } });

/** Runs a command to its end. Resolves to `{ code, stdout, stderr }` whether or not it fails. */
export const runCli = (args, flags = {}, program = CLI) =>
    new Promise((resolve) => {
        const env = { ...process.env, ...environmentOf(flags) };
        execFile(process.execPath, [program, ...args], { env }, (error, stdout, stderr) =>
            resolve({ code: error?.code ?? 0, stdout, stderr }),
        );
    });
