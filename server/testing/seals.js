import { execFile, spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { ContentInfo, SignedData } from 'pkijs';

const onDisk = (ctx, bytes, use) =>
    ctx.scratch.use(async (newPath) => {
        const path = newPath();
        await writeFile(path, bytes);
        return use(path);
    });

/** The name on the certificate whose seal holds for the whole of a PDF, or null. */
export async function sealerOf(bytes) {
    const [, start, end, rest] = /\/ByteRange\s*\[0\s+(\d+)\s+(\d+)\s+(\d+)/
        .exec(bytes.toString('latin1'))
        .map(Number);
    const { content } = ContentInfo.fromBER(Buffer.from(bytes.toString('latin1', start + 1, end - 1), 'hex'));
    const data = Uint8Array.from(Buffer.concat([bytes.subarray(0, start), bytes.subarray(end)])).buffer;
    const { signatureVerified, signerCertificate } = await new SignedData({ schema: content })
        .verify({ signer: 0, data, extendedMode: true })
        .catch((failure) => failure);
    return signatureVerified && end + rest === bytes.length
        ? signerCertificate.subject.typesAndValues[0].value.getValue()
        : null;
}

/** A test's options: `npm test` cannot install Poppler. */
export const WITH_POPPLER = {
    skip: Boolean(spawnSync('pdfsig', ['-v']).error) && 'needs pdfsig, from Poppler',
};

// pdfsig may exit with an error where a seal does not hold, and says so all the same.
const output = (...command) =>
    promisify(execFile)(...command, { encoding: 'latin1' })
        .catch((error) => (error.stdout ? error : Promise.reject(error)))
        .then(({ stdout }) => stdout);

export const pdfsig = (ctx, bytes) => onDisk(ctx, bytes, (path) => output('pdfsig', ['-nocert', path]));

export const firstPagePixels = (ctx, bytes) =>
    onDisk(ctx, bytes, (path) => output('pdftoppm', ['-r', '30', '-l', '1', path]));
