import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './ports.js';

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** A throw-away PostgreSQL server on loopback, from the programs that `pg_config` names. */
export async function startPostgres({ durable = false } = {}) {
    const bin = output('pg_config', '--bindir');
    const folder = mkdtempSync(join(tmpdir(), 'hr-hub-postgres-'));
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 && {
        uid: +output('id', '-u', 'postgres'),
        gid: +output('id', '-g', 'postgres'),
    };
    if (user) chownSync(folder, user.uid, user.gid);
    const tool = (name, ...args) =>
        execFileSync(join(bin, name), ['-D', join(folder, 'db'), ...args], {
            ...user,
            cwd: folder,
            stdio: 'ignore',
        });

    const port = await freePort();
    const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=${durable}`;
    const start = () => tool('pg_ctl', '-l', join(folder, 'log'), '-o', options, '-w', 'start');
    const halt = () => tool('pg_ctl', '-m', 'immediate', '-w', 'stop');
    tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
    start();
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        halt,
        stop() {
            halt();
            rmSync(folder, { recursive: true, force: true });
        },
    };
}
