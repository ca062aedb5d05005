import { resolve } from 'node:path';
import * as z from 'zod';

/** A fault in how the program was started. Its message names the fix. */
export class SetupError extends Error {}

const url = (protocol, example) => z.url({ protocol, error: `Expected an address such as ${example}` });

/** Each setting comes from its flag, or else from `HR_HUB_<NAME>` in the environment. */
const schema = z.object({
    host: z.string().default('127.0.0.1'),
    port: z.coerce.number({ error: 'Expected a port number' }).int().min(0).max(65535).default(3000),
    data: z
        .string()
        .default('data')
        .transform((path) => resolve(path)),
    databaseUrl: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'Expected an address such as postgres://user:password@host/database')
        .optional(),
    publicUrl: url(/^https?$/, 'https://hr.example.com')
        .transform((address) => new URL(address).origin)
        .optional(),
    smtpUrl: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    mailFrom: z.string().optional(),
    logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const variableOf = (name) => `HR_HUB_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

export function readSettings(flags, environment = process.env) {
    const given = Object.keys(schema.shape).map((name) => [
        name,
        flags[name] ?? (environment[variableOf(name)] || undefined),
    ]);
    const { data: settings, error } = schema.safeParse(Object.fromEntries(given));
    if (error) {
        throw new SetupError(
            error.issues.map(({ path, message }) => `${variableOf(path[0])}: ${message}`).join('\n'),
        );
    }
    // A server in memory must never reach a real database, folder or mailbox that the environment names.
    const inMemory = { memory: true, data: undefined, databaseUrl: undefined, smtpUrl: undefined };
    return flags.memory ? { ...settings, ...inMemory } : settings;
}
