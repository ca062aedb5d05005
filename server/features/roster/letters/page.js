import { inviteLink } from '../../../../rules/accounts.js';
import { letter } from '../wording.js';

const QR_SIZE = 190;
// A longer name is set smaller, so that the letter stays on one page.
const LONGEST_BANNER = 32;

/** One person's letter, as the blocks of platform/pdf/writer.js. One who has joined has no `code`, and is led to sign-in. */
export function letterBlocks(person, { company, origin, lastDay }) {
    const { code, fullName, siteName, departmentName, employeeNumber: number } = person;
    const address = `${origin}/app/${code ? 'invite' : 'sign-in'}`;
    return [
        fullName.length <= LONGEST_BANNER ? { banner: fullName } : { caption: fullName },
        { caption: letter.number({ number }) },
        { caption: [siteName, departmentName].filter(Boolean).join(' · ') },
        { lead: letter.opening({ company: company.name }) },
        { qr: { text: code ? inviteLink(origin, code) : address, size: QR_SIZE } },
        ...(code ? [{ banner: `${code.slice(0, 4)}-${code.slice(4)}` }] : []),
        { lead: (code ? letter.scan : letter.scanToSignIn)({ address }) },
        { lead: (code ? letter.choosePassword : letter.havePassword)() },
        { lead: letter.signIn({ number }) },
        ...(code ? [{ text: letter.secret({ day: lastDay }) }] : []),
        { note: letter.inTheApp({ origin }) },
    ];
}
