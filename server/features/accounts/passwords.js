import { hash, verify } from '@node-rs/argon2';
import { limitFailures } from '../../platform/attempts.js';
import { forbidden } from '../../platform/errors.js';
import { randomToken } from '../../platform/keys.js';
import { personById } from '../../core/people/index.js';
import { wrongRole } from '../../core/sessions/index.js';
import { say } from './wording.js';

// Keyboards differ in how they compose accents.
const plain = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(plain(password));

let decoy;

/** With no stored hash it does the same work, so that time does not tell which accounts exist. */
export const isPassword = async (storedHash, password) =>
    verify(storedHash ?? (await (decoy ??= hashPassword(randomToken()))), plain(password));

// A 401 would tell the client that its sign-in has ended.
export const notTheirPassword = () => forbidden(say.notCurrentPassword(), 'wrong_password');

/** Refuses unless this is the password of the person who is signed in. Resolves to their row. Call it outside a transaction. */
export async function checkPassword(ctx, viewer, password) {
    if (viewer.tokenId) throw wrongRole(viewer);
    const account = await personById(ctx, viewer, viewer.id);
    const check = () => isPassword(account.passwordHash, password);
    if (!(await limitFailures(ctx, { [`password ${viewer.id}`]: 10 }, check))) throw notTheirPassword();
    return account;
}
