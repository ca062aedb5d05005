import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePorts } from './ports.js';

const KEYS = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
]);

/** A throw-away SeaweedFS on loopback, from `weed` on the PATH. `newBucket` gives the flags of an empty bucket. */
export async function startSeaweed() {
    const folder = mkdtempSync(join(tmpdir(), 'hr-hub-seaweed-'));
    const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
    const identity = { name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
    writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
    const ports = await freePorts(PORT_FLAGS.length);
    const flags = {
        ...Object.fromEntries(PORT_FLAGS.map((flag, at) => [flag, ports[at]])),
        dir: folder,
        ip: '127.0.0.1',
        'ip.bind': '127.0.0.1',
        'master.telemetry': false,
        'master.raftHashicorp': true,
        'master.volumeSizeLimitMB': 64,
        'volume.max': 200,
        s3: true,
        's3.config': join(folder, 's3.json'),
        's3.port.iceberg': 0,
        's3.localSocket': join(folder, 's3.sock'),
        'filer.localSocket': join(folder, 'filer.sock'),
    };
    const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
    const weed = spawn('weed', ['server', ...args], { cwd: folder, stdio: 'ignore' });
    await once(weed, 'spawn');
    const exited = once(weed, 'exit');

    const s3Endpoint = `http://127.0.0.1:${ports[0]}`;
    const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
    const call = (method, path, body) =>
        client.fetch(`${s3Endpoint}/${path}`, { method, body }).catch(() => ({}));
    let buckets = 0;
    return {
        async newBucket() {
            const s3Bucket = `bucket-${++buckets}`;
            // SeaweedFS answers before it can store, so only a write shows that it is ready.
            while (!(await call('PUT', s3Bucket).then(() => call('PUT', `${s3Bucket}/ready`, 'ready'))).ok) {
                if (weed.exitCode !== null) throw new Error('SeaweedFS ended before it was ready.');
                await sleep(250);
            }
            return {
                s3Endpoint,
                s3Bucket,
                s3AccessKeyId: KEYS.accessKeyId,
                s3SecretAccessKey: KEYS.secretAccessKey,
            };
        },
        async stop() {
            weed.kill('SIGKILL');
            await exited;
            rmSync(folder, { recursive: true, force: true });
        },
    };
}
