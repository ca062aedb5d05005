import { excerpt } from '../../../rules/text.js';
import { DRAWING, pathOf } from '../../../rules/signatures.js';
import { writePdf } from '../../platform/pdf/writer.js';
import { word } from '../../platform/wording.js';
import { clockIn } from '../../core/confirmations/index.js';
import { fileById, storeFiles } from '../../core/files/index.js';
import { companyOf, personById } from '../../core/people/index.js';
import { identityOf } from './identity.js';
import { runSealer } from './signable.js';
import { printed, say } from './wording.js';

function markBlocks(
    { kind, name, drawing, createdAt, newCodeAt },
    { fullName, employeeNumber, email },
    time,
) {
    const facts = [
        name && [printed.typed(), name],
        [printed.number(), employeeNumber],
        email && [printed.email(), email],
        [printed.when(), time(createdAt)],
        [printed.identified(), printed.byPassword()],
        newCodeAt && [printed.caution(), printed.newCode({ time: time(newCodeAt) })],
    ];
    return [
        { heading: printed.heading({ kind, name: fullName }) },
        ...(drawing ? [{ drawing: { ...DRAWING, path: pathOf(drawing) } }] : []),
        { facts: facts.filter(Boolean) },
    ];
}

function evidenceOf({ company, title, original, marks, authors }) {
    const time = clockIn(company.timeZone, 'medium');
    const [{ id, version, askedAt }] = marks;
    const facts = [
        [printed.company(), company.name],
        [printed.document(), title],
        [printed.version(), String(version)],
        [printed.hash(), original.sha256],
        [printed.asked(), time(askedAt)],
        [printed.timeZone(), company.timeZone],
    ];
    return {
        title: printed.title(),
        footer: printed.footer({ id }),
        blocks: [
            { title: printed.title() },
            { facts },
            ...marks.flatMap((mark, at) => markBlocks(mark, authors[at], time)),
            { note: printed.explanation() },
        ],
    };
}

/**
 * Stores the original with an evidence page for `marks`, the holder's first, and the company's seal.
 * `keep(tx, file)` runs in the transaction that names the file, so that there is no sealed copy without its record.
 */
export async function storeSealed(ctx, viewer, { title, marks }, keep) {
    const company = await companyOf(ctx, viewer);
    const original = await fileById(ctx, viewer, marks[0].originalFileId);
    const authors = await Promise.all(marks.map(({ authorId }) => personById(ctx, viewer, authorId)));
    const language = marks.length === 1 ? viewer.language : ctx.languages.of(authors[0], company);
    const task = {
        evidence: await writePdf(ctx, evidenceOf({ company, title, original, marks, authors }), language),
        identity: await identityOf(ctx, company),
        sealedAt: marks.at(-1).createdAt,
    };
    const name = `${word(say.fileName({ title: excerpt(title.replace(/\.pdf$/i, ''), 100) }), language)}.pdf`;
    const { key, size } = original.variants.full;
    await ctx.scratch.use(async (newPath) => {
        const target = newPath();
        const sealed = await ctx.store.withPath(key, (path) =>
            runSealer(ctx, 'seal', { ...task, path, target }, size),
        );
        await storeFiles(ctx, viewer, [{ ...sealed, name, path: target }], (tx, [file]) => keep(tx, file));
    });
}
