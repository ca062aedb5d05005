import { wordAll } from '../../platform/wording.js';
import { logoBytes } from '../company/index.js';
import { deliverable } from './access.js';
import { underLetterhead } from './html.js';
import { say } from './wording.js';

export const isLetter =
    ({ subjectId, employeeId, round }) =>
    (eb) =>
        eb.and({ 'letters.subjectId': subjectId, 'letters.employeeId': employeeId, 'letters.round': round });

const rowOf = (ctx, table, id) =>
    ctx.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

function directions({ settings: { publicUrl } }, person, path) {
    const where = publicUrl ? say.openLink({ link: `${publicUrl}/app${path}` }) : say.openApp();
    return person.status === 'invited' ? [where, say.notJoined()] : [where];
}

/** The e-mail that a letter is now, or null where it is no longer owed or has nowhere to go. */
export async function compose(ctx, letter) {
    const itself = ctx.db.selectFrom('letters').select('recipient.email').where(isLetter(letter));
    const [recipient] = await deliverable(ctx, itself, 'letters', 'letters.employeeId');
    if (!recipient?.email) return null;
    const person = await rowOf(ctx, 'employees', letter.employeeId);
    const company = await rowOf(ctx, 'companies', letter.companyId);
    const language = ctx.languages.of(person, company);
    const content = await ctx.registry.letters[letter.kind](ctx, { letter, person, company, language });
    if (!content) return null;
    const [subject, ...paragraphs] = await wordAll(
        ctx,
        [
            content.subject,
            say.greeting({ name: person.fullName }),
            ...content.paragraphs,
            ...(content.path ? directions(ctx, person, content.path) : []),
        ],
        language,
    );
    const letterhead = { name: company.name, logo: await logoBytes(ctx, company.logoFileId) };
    const origin = ctx.settings.publicUrl ?? letter.params?.origin;
    return {
        to: person.email,
        subject,
        text: [...paragraphs, company.name].join('\n\n'),
        ...underLetterhead(letterhead, paragraphs, { language, origin }),
        // The same on every try, so that a mailbox can drop a second copy.
        messageId: `<${letter.round}.${letter.employeeId}.${letter.subjectId}@hr-hub>`,
    };
}
