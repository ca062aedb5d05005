import { resolve } from 'node:path';
import * as z from 'zod';

/** A fault in how the program was started. Its message names the fix. */
export class SetupError extends Error {}

const url = (protocol, example) => z.url({ protocol, error: `Expected an address such as ${example}` });

const proxy = z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** Each setting comes from its flag, or else from `HR_HUB_<NAME>` in the environment. */
const schema = z.object({
    host: z.string().default('127.0.0.1'),
    port: z.coerce
        .number({ error: 'Expected a port number, from 0 to 65535' })
        .int()
        .min(0)
        .max(65535)
        .default(3000),
    data: z
        .string()
        .default('data')
        .transform((path) => resolve(path)),
    databaseUrl: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'Expected an address such as postgres://user:password@host/database')
        .optional(),
    publicUrl: url(/^https?$/, 'https://hr.example.com')
        .pipe(
            z
                .string()
                .regex(
                    /^\w+:\/\/[^/?#]+(\/|\/app\/?)?$/,
                    'HR Hub needs a host name of its own: remove the path',
                ),
        )
        .transform((address) => new URL(address).origin)
        .optional(),
    trustProxy: z
        .string()
        .transform((list) => list.trim().split(/[\s,]+/))
        .refine(
            (list) => list.every((entry) => proxy.safeParse(entry).success),
            'Expected the addresses of your proxies, such as loopback or 10.0.0.5,10.0.1.0/24',
        )
        .optional(),
    smtpUrl: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    mailFrom: z.string().includes('@', 'Expected a sender such as "HR <hr@example.com>"').optional(),
    mailPerMinute: z.coerce
        .number({ error: 'Expected a number of e-mails, such as 30' })
        .positive()
        .optional(),
    s3Endpoint: url(/^https?$/, 'https://files.example.com:8333').optional(),
    s3Bucket: z
        .string()
        .regex(/^[\w.-]+$/, "Expected a bucket's name, such as hr-hub")
        .optional(),
    s3AccessKeyId: z.string().optional(),
    s3SecretAccessKey: z.string().optional(),
    s3Region: z.string().default('us-east-1'),
    sealFile: z.string().optional(),
    locales: z.string().optional(),
    logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const NAMES = Object.keys(schema.shape);
const S3_NEEDS = ['s3Endpoint', 's3Bucket', 's3AccessKeyId', 's3SecretAccessKey'];

// A server in memory must never reach a real database, store or mailbox that the environment names.
const NOT_IN_MEMORY = ['data', 'databaseUrl', 'smtpUrl', ...S3_NEEDS];

export const variableOf = (name) => `HR_HUB_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

function s3Of(settings) {
    const missing = S3_NEEDS.filter((name) => !settings[name]);
    if (missing.length === S3_NEEDS.length) return undefined;
    if (missing.length > 0)
        throw new SetupError(`An S3 store also needs ${missing.map(variableOf).join(', ')}.`);
    const [endpoint, bucket, accessKeyId, secretAccessKey] = S3_NEEDS.map((name) => settings[name]);
    return { endpoint, bucket, accessKeyId, secretAccessKey, region: settings.s3Region };
}

export function readSettings(flags, environment = process.env) {
    const given = NAMES.filter((name) => !(flags.memory && NOT_IN_MEMORY.includes(name))).map((name) => [
        name,
        flags[name] ?? (environment[variableOf(name)] || undefined),
    ]);
    const { data: settings, error } = schema.safeParse(Object.fromEntries(given));
    if (error) {
        const sourceOf = (name) => (flags[name] === undefined ? variableOf(name) : `--${name}`);
        throw new SetupError(
            error.issues.map(({ path, message }) => `${sourceOf(path[0])}: ${message}`).join('\n'),
        );
    }
    return flags.memory
        ? { ...settings, memory: true, data: undefined }
        : { ...settings, s3: s3Of(settings) };
}

/** What an operator should hear about settings that work, but probably not as they meant. */
export function settingsWarnings({ publicUrl, trustProxy, smtpUrl }, environment = process.env) {
    const known = NAMES.map(variableOf);
    return [
        ...Object.keys(environment)
            .filter((name) => /^HR_HUB_(?!TEST_)/.test(name) && !known.includes(name))
            .map((name) => `${name} is not a setting. "hr-hub serve --help" lists them.`),
        publicUrl?.startsWith('https:') &&
            !trustProxy &&
            "Every client seems to come from your proxy. Set HR_HUB_TRUST_PROXY to the proxy's address.",
        smtpUrl && !publicUrl && 'E-mails will have no links. Set HR_HUB_PUBLIC_URL.',
    ].filter(Boolean);
}
