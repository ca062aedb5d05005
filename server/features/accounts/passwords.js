import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../platform/keys.js';

// Keyboards differ in how they compose accents.
const plain = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(plain(password));

let decoy;

/** With no stored hash it does the same work, so that time does not tell which accounts exist. */
export const isPassword = async (storedHash, password) =>
    verify(storedHash ?? (await (decoy ??= hashPassword(randomToken()))), plain(password));
