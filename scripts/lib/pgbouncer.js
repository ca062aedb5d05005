import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './ports.js';

/** A throw-away PgBouncer on loopback, with its default pooling, in front of a server from `startPostgres`. */
export async function startPgBouncer(postgresUrl) {
    const folder = mkdtempSync(join(tmpdir(), 'hr-hub-pgbouncer-'));
    chmodSync(folder, 0o755);
    const [config, port] = [join(folder, 'pgbouncer.ini'), await freePort()];
    writeFileSync(
        config,
        `[databases]
* = host=127.0.0.1 port=${new URL(postgresUrl).port} user=postgres
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
`,
    );
    // It refuses to run as root, and Debian keeps it in sbin.
    const child = spawn('pgbouncer', [...(process.getuid() === 0 ? ['--user', 'postgres'] : []), config], {
        env: { PATH: `${process.env.PATH}:/usr/sbin` },
        stdio: ['ignore', 'ignore', 'pipe'],
    });
    const exited = once(child, 'exit');
    await new Promise((resolve, reject) => {
        child.stderr.on('data', (line) => line.includes('process up') && resolve());
        exited.then(() => reject(new Error('PgBouncer ended before it listened.')), reject);
    });
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        async stop() {
            child.kill();
            await exited;
            rmSync(folder, { recursive: true });
        },
    };
}
