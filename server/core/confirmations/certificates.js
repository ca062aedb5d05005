import { excerpt } from '../../../rules/text.js';
import { lookUp } from '../../../rules/wording.js';
import { hasAny } from '../../platform/database/rows.js';
import { pagesOf } from '../../platform/database/steps.js';
import { writePdf } from '../../platform/pdf/writer.js';
import { word } from '../../platform/wording.js';
import { audit } from '../audit/index.js';
import { letterheadOf } from '../company/index.js';
import { companyOf, personById } from '../people/index.js';
import { WHOLE_COMPANY, can } from '../permissions/index.js';
import { personBlocks, recordBlocks, subjectBlocks } from './certificatePages.js';
import { clockIn } from './clock.js';
import { withRemarks } from './hooks.js';
import { BY_NUMBER, linesOfPerson, linesOfSubject } from './lines.js';
import { headOf } from './record.js';
import { MANAGING_PERMISSIONS, SUBJECT_TYPES } from './subjectTypes.js';
import { confirmedVersionsOf } from './versions.js';
import { printed } from './wording.js';

/** The PDF of a query's lines, as far as the record's head. `blocksOf(lines, time)` gives `{ facts, body }`. */
async function certify(ctx, viewer, { query, isWhole }, blocksOf) {
    const [company, issuer, head] = await Promise.all([
        companyOf(ctx, viewer),
        personById(ctx, viewer, viewer.id),
        headOf(ctx, viewer),
    ]);
    const lines = [];
    for await (const page of pagesOf(query.where('recordLines.number', '<=', head.number), BY_NUMBER))
        lines.push(...(await withRemarks(ctx, page, viewer.language)));
    const time = clockIn(company.timeZone, 'medium');
    const { facts, body } = await blocksOf(lines, time);
    return writePdf(
        ctx,
        {
            title: printed.title(),
            letterhead: await letterheadOf(ctx, viewer),
            footer: head.number > 0 ? printed.footer(head) : '',
            blocks: [
                ...recordBlocks({ company, issuer, head, facts, isWhole, issuedAt: time(ctx.now()) }),
                ...body,
            ],
        },
        viewer.language,
    );
}

const pdfNamed = (name, language) => ({
    name: `${word(printed.fileName({ name: excerpt(name, 60) }), language)}.pdf`,
    mime: 'application/pdf',
});

export const subjectCertificate = (subject, language) => ({
    ...pdfNamed(subject.title, language),
    about: lookUp('subject', subject.subjectId),
    make(ctx, viewer) {
        const isWhole = can(viewer, SUBJECT_TYPES[subject.subjectType].permission, WHOLE_COMPANY);
        return certify(
            ctx,
            viewer,
            { query: linesOfSubject(ctx, viewer, subject), isWhole },
            async (lines, time) =>
                subjectBlocks(subject, await confirmedVersionsOf(ctx, [subject.subjectId]), lines, time),
        );
    },
});

export const personCertificate = (person, language) => ({
    ...pdfNamed(person.fullName, language),
    about: lookUp('person', person.id),
    make(ctx, viewer) {
        const isWhole =
            person.id === viewer.id ||
            MANAGING_PERMISSIONS.every((right) => can(viewer, right, WHOLE_COMPANY));
        return certify(ctx, viewer, { query: linesOfPerson(ctx, viewer, person), isWhole }, (lines, time) =>
            personBlocks(person, lines, time),
        );
    },
});

export async function sendCertificate(ctx, { viewer }, { about, make }) {
    const body = await make(ctx, viewer);
    const summary = printed.downloaded({ name: about });
    await ctx.transaction((tx) =>
        audit(tx, viewer, { action: 'record.exported', subjectId: about.id, summary }),
    );
    return { body, size: body.length };
}

/** For a person's ZIP: their certificate, if they have confirmed anything that the viewer may know of. */
export async function recordEntries(ctx, viewer, person) {
    const { name, make } = personCertificate(person, viewer.language);
    return (await hasAny(linesOfPerson(ctx, viewer, person)))
        ? [{ name, make: () => make(ctx, viewer) }]
        : [];
}

/** Runs whenever someone is handed a file that only the record keeps. */
export const noteOpening = (ctx, viewer, file) =>
    ctx.transaction(async (tx) => {
        const versions = tx.db.selectFrom('subjectVersions').select('subjectId');
        const { subjectId } = await versions.where('id', '=', file.subjectId).executeTakeFirstOrThrow();
        const summary = printed.opened({ title: lookUp('subject', subjectId) });
        await audit(tx, viewer, { action: 'record.opened', subjectId, summary });
    });
