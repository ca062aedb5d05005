import { X509Certificate, createPrivateKey, hash, sign } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { PDF, PdfNumber } from '@libpdf/core';
import { invalid } from '../../platform/errors.js';
import { say } from './wording.js';

const HEADER_WITHIN = 1024;

function faultIn(pdf) {
    if (pdf.isEncrypted) return say.locked();
    if (pdf.recoveredViaBruteForce || pdf.getPageCount() === 0) return say.damaged();
    if (
        pdf
            .getCatalog()
            .getDict('AcroForm', (ref) => pdf.getObject(ref))
            ?.has('XFA')
    )
        return say.dynamicForm();
    return pdf
        .getForm()
        ?.getSignatureFields()
        .some((field) => field.isSigned())
        ? say.sealed()
        : null;
}

/** A PDF that can take another page and a seal. Its offsets count from its header, so what stands before that goes. */
async function openForSealing(path) {
    const bytes = await readFile(path);
    const start = Math.max(0, bytes.subarray(0, HEADER_WITHIN).indexOf('%PDF-'));
    const pdf = await PDF.load(new Uint8Array(bytes.subarray(start)));
    const fault = faultIn(pdf);
    if (fault) throw invalid(fault, 'not_signable');
    return pdf;
}

/** Tries all of sealing but the cryptography. Resolves to a phrase that says what stands against it, or null. */
export async function faultOf({ path }) {
    try {
        const pdf = await openForSealing(path);
        const pageCount = pdf.getPageCount();
        pdf.addPage();
        pdf.getOrCreateForm();
        const saved = await PDF.load(await pdf.save({ incremental: true }));
        return faultIn(saved) ?? (saved.getPageCount() === pageCount + 1 ? null : say.damaged());
    } catch (error) {
        if (error.syscall) throw error;
        return error.phrase ?? say.damaged();
    }
}

function signerOf({ key, certificates }) {
    const privateKey = createPrivateKey(key);
    const [certificate, ...certificateChain] = certificates.map(
        (pem) => new Uint8Array(new X509Certificate(pem).raw),
    );
    const isRsa = privateKey.asymmetricKeyType === 'rsa';
    return {
        certificate,
        certificateChain,
        keyType: isRsa ? 'RSA' : 'EC',
        signatureAlgorithm: isRsa ? 'RSASSA-PKCS1-v1_5' : 'ECDSA',
        sign: async (data, digest) => new Uint8Array(sign(digest, data, privateKey)),
    };
}

/** Writes the PDF at `path` to `target`, with the pages of `evidence` after its own and a PAdES seal over all. */
export async function seal({ path, target, evidence, identity, sealedAt }) {
    const pdf = await openForSealing(path);
    const pages = await PDF.load(new Uint8Array(evidence));
    // Or they would inherit the turn and the crop that the original gives all its pages.
    for (const { dict } of await pdf.copyPagesFrom(pages, [...pages.getPages().keys()])) {
        dict.set('Rotate', PdfNumber.of(0));
        dict.set('CropBox', dict.get('MediaBox'));
    }
    const { bytes } = await pdf.sign({
        signer: signerOf(identity),
        level: 'B-B',
        // Left to itself, the library would take over an empty signature field on one of the original's pages.
        fieldName: `Seal ${Date.parse(sealedAt)}`,
        signingTime: new Date(sealedAt),
    });
    await writeFile(target, bytes, { mode: 0o600 });
    return { size: bytes.length, sha256: hash('sha256', bytes) };
}
