import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { buildApp } from '../app.js';
import { clientOf, foundCompany } from '../demo/client.js';
import { readSettings } from '../platform/settings.js';
import { listenAs } from './listener.js';

/** Where this is set, every test gets a database of its own on that PostgreSQL server. */
export const POSTGRES_URL = process.env.HR_HUB_TEST_POSTGRES;

async function onPostgres(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty installation: the `flags` that name it, and `remove`. */
export async function newInstallation(postgresUrl = POSTGRES_URL) {
    const data = await mkdtemp(join(tmpdir(), 'hr-hub-test-'));
    const database = `test_${randomUUID().replaceAll('-', '')}`;
    if (postgresUrl) await onPostgres(postgresUrl, `create database ${database}`);
    return {
        flags: { data, databaseUrl: postgresUrl ? new URL(database, postgresUrl).href : undefined },
        async remove() {
            if (postgresUrl) await onPostgres(postgresUrl, `drop database ${database} with (force)`);
            await rm(data, { recursive: true, force: true });
        },
    };
}

/** The real server on a free loopback port. It makes its own installation unless `flags.data` names one. */
export async function startHub(flags = {}, options = {}) {
    const installation = flags.data ? null : await newInstallation();
    const settings = readSettings({ logLevel: 'error', ...installation?.flags, ...flags }, {});
    let offsetMs = 0;
    const app = await buildApp(settings, { clock: () => Date.now() + offsetMs, ...options });
    const url = await app.listen({ host: '127.0.0.1', port: flags.port ?? 0 });
    return {
        app,
        url,
        ctx: app.ctx,
        anonymous: clientOf(app),
        withToken: (token) => clientOf(app, typeof token === 'function' ? token : () => token),
        company: (fields) => foundCompany(app, fields),
        listen: (person, ...channels) => listenAs(url, person.token(), channels),
        /** Waits until no job is due or running. */
        settle: () => app.ctx.jobs.settle(),
        /** Moves the server's clock forward and runs the jobs that fall due. */
        travel(ms) {
            offsetMs += ms;
            return app.ctx.jobs.settle();
        },
        async close() {
            await app.close();
            await installation?.remove();
        },
    };
}
