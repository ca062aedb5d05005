import { KeyObject, X509Certificate, randomBytes, webcrypto } from 'node:crypto';
import { BitString, Integer, Utf8String } from 'asn1js';
import { AttributeTypeAndValue, Certificate, Extension, Time } from 'pkijs';

const [COMMON_NAME, KEY_USAGE] = ['2.5.4.3', '2.5.29.15'];
const LONGEST_NAME = 64;
const [UTC_TIME, GENERALIZED_TIME] = [0, 1];

// X.509 writes years from 2050 on in another form, and has no fractions of a second.
function timeOf(instant) {
    const value = new Date(`${instant.slice(0, 19)}Z`);
    return new Time({ type: value.getUTCFullYear() < 2050 ? UTC_TIME : GENERALIZED_TIME, value });
}

/** A new key, and a certificate in `name` that it signs itself: `{ key, certificates }`, as PEM. */
export async function selfSigned({ name, from, until }) {
    const keys = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, [
        'sign',
        'verify',
    ]);
    const signsDocuments = new BitString({ valueHex: Uint8Array.of(0b1100_0000), unusedBits: 6 });
    const certificate = new Certificate({
        version: 2,
        serialNumber: new Integer({ valueHex: Uint8Array.of(1, ...randomBytes(15)) }),
        notBefore: timeOf(from),
        notAfter: timeOf(until),
        extensions: [new Extension({ extnID: KEY_USAGE, critical: true, extnValue: signsDocuments.toBER() })],
    });
    const value = new Utf8String({ value: [...name].slice(0, LONGEST_NAME).join('') });
    for (const party of [certificate.subject, certificate.issuer])
        party.typesAndValues.push(new AttributeTypeAndValue({ type: COMMON_NAME, value }));
    await certificate.subjectPublicKeyInfo.importKey(keys.publicKey);
    await certificate.sign(keys.privateKey, 'SHA-256');
    return {
        key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
        certificates: [new X509Certificate(Buffer.from(certificate.toSchema().toBER())).toString()],
    };
}
