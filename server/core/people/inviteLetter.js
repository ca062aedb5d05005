import { INVITE_DAYS, inviteLink } from '../../../rules/accounts.js';
import { phrases, verbatim } from '../../../rules/wording.js';
import { codeOf, openInvites } from './invites.js';

const say = phrases('invite', {
    joinSubject: 'Join {company} on HR Hub',
    join: '{company} has invited you to HR Hub. Open this link and choose a password:',
    resetSubject: 'Choose a new HR Hub password',
    reset: 'An admin at {company} made you a code for a new HR Hub password. Open this link and choose a password:',
    inTheApp:
        'In the phone app, the server is {origin} and your code is {code}. It works once, for {days, plural, one {# day} other {# days}}.',
});

/** The e-mail with a person's code, while they have one that is meant to go by e-mail. */
export async function inviteLetter(ctx, { letter, person, company }) {
    const invite = await openInvites(ctx).selectAll().where('employeeId', '=', person.id).executeTakeFirst();
    if (!invite?.isMailed) return null;
    const [{ origin }, code] = [letter.params, codeOf(ctx, invite.nonce)];
    const [subject, opening] = person.passwordHash
        ? [say.resetSubject, say.reset]
        : [say.joinSubject, say.join];
    return {
        subject: subject({ company: company.name }),
        paragraphs: [
            opening({ company: company.name }),
            verbatim({ text: inviteLink(origin, code) }),
            say.inTheApp({ origin, code, days: INVITE_DAYS }),
        ],
    };
}
