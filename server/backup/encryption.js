import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { Decrypter, Encrypter } from 'age-encryption';
import { SetupError } from '../platform/settings.js';

const AGE_MARK = 'age-encryption.org/v1';

export const startsWith = async (file, mark) =>
    (await text(createReadStream(file, { end: mark.length - 1 }))) === mark;

export const isEncrypted = (file) => startsWith(file, AGE_MARK);

/** The steps of a pipeline that encrypt to these age recipients: one, or with no recipient none. */
export function encryptionFor(recipients) {
    const encrypter = new Encrypter();
    try {
        for (const recipient of recipients) encrypter.addRecipient(recipient);
    } catch {
        throw new SetupError('--recipient: Expected a public key from age-keygen, which starts with "age1".');
    }
    async function* encrypt(chunks) {
        yield* await encrypter.encrypt(ReadableStream.from(chunks));
    }
    return recipients.length > 0 ? [encrypt] : [];
}

async function decrypterOf(identityFile) {
    const decrypter = new Decrypter();
    const keys = (await readFile(identityFile, 'utf8')).match(/^AGE-SECRET-KEY-\S+/gm) ?? [''];
    try {
        for (const key of keys) decrypter.addIdentity(key);
    } catch {
        throw new SetupError(`--identity: ${identityFile} is not a key file from age-keygen.`);
    }
    return decrypter;
}

/** A stream of a backup's bytes, decrypted if they are encrypted. */
export async function readPlain(file, identityFile) {
    const open = () => createReadStream(file, { highWaterMark: 1024 * 1024 });
    if (!(await isEncrypted(file))) return open();
    if (!identityFile) throw new SetupError(`${file} is encrypted. Give its key with --identity FILE.`);
    const decrypter = await decrypterOf(identityFile);
    const plain = await decrypter.decrypt(ReadableStream.from(open())).catch(() => {
        throw new SetupError(
            `${file} is not encrypted to a key in ${identityFile}, or its start is damaged.`,
        );
    });
    return Readable.fromWeb(plain);
}
