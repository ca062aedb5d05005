import { URI } from 'otpauth';
import { SAMPLE_PASSWORD as password } from '../demo/client.js';

/** Turns a person's second factor on. Resolves to their `recoveryCodes`, and `codeAt(ms)` as their app would show it. */
export async function enrol(person, nowMs = Date.now()) {
    const { ticket, uri } = await person.post('/me/second-factor/start', { password });
    const codeAt = (timestamp) => URI.parse(uri).generate({ timestamp });
    return { ...(await person.put('/me/second-factor', { ticket, secondFactor: codeAt(nowMs) })), codeAt };
}
