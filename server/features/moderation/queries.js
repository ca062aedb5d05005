import { changesBetween } from '../../../rules/edits.js';
import { plainText } from '../../../rules/markdown.js';
import { paginate } from '../../platform/database/paging.js';
import { countOf } from '../../platform/database/rows.js';
import { found } from '../../platform/errors.js';
import { abilitiesOf, authorOf, mediaOf, moderates } from '../feed/index.js';
import { colleagueOf, withColleague } from '../../core/people/index.js';
import { caseVisibleTo } from './access.js';
import { contentOf } from './targets.js';
import { say } from './wording.js';

const reporterOf = colleagueOf('reporter');

const allReports = (ctx) =>
    ctx.db.selectFrom('reports').innerJoin('moderationCases', 'moderationCases.id', 'reports.caseId');

const withTarget = (reports) =>
    reports.selectAll('reports').select(['moderationCases.postId', 'moderationCases.commentId']);

export const reportById = (ctx, id) =>
    withTarget(allReports(ctx)).where('reports.id', '=', id).executeTakeFirstOrThrow();

export const countOpenReports = (ctx, viewer) =>
    countOf(
        allReports(ctx)
            .where(caseVisibleTo(ctx, viewer))
            .where('moderationCases.status', '=', 'open')
            .where('reports.status', '=', 'open'),
    );

const casesFor = (ctx, viewer) =>
    ctx.db
        .selectFrom('moderationCases')
        .innerJoin('posts', 'posts.id', 'moderationCases.postId')
        .leftJoin('comments', 'comments.id', 'moderationCases.commentId')
        .selectAll('moderationCases')
        .select(['posts.title', 'posts.format', 'posts.files'])
        .select((eb) =>
            ['text', 'state'].map((name) => eb.fn.coalesce(`comments.${name}`, `posts.${name}`).as(name)),
        )
        .$call(withColleague('moderationCases.authorId', 'author'))
        .where(caseVisibleTo(ctx, viewer));

async function reportsFor(ctx, viewer, cases) {
    if (!moderates(viewer) || cases.length === 0) return [];
    const reports = await withTarget(allReports(ctx))
        .$call(withColleague('reports.reporterId', 'reporter'))
        .where(
            'caseId',
            'in',
            cases.map(({ id }) => id),
        )
        .orderBy('reports.createdAt', 'desc')
        .execute();
    return reports.map((report) => ({ ...report, reporter: reporterOf(ctx, viewer, report) }));
}

/** What was reported, where the author has edited it since. */
function asReported({ content }, now) {
    if (!content || Object.keys(changesBetween(content, now)).length === 0) return null;
    return { ...content, removedFileCount: content.fileIds.filter((id) => !now.fileIds.includes(id)).length };
}

async function caseViews(ctx, viewer, cases) {
    const reports = await reportsFor(ctx, viewer, cases);
    return cases.map((joined) => {
        const row = joined.commentId ? { ...joined, title: null, format: null, files: null } : joined;
        return {
            ...row,
            text: plainText(row),
            author: authorOf(ctx, viewer, row),
            media: moderates(viewer) ? mediaOf(ctx, viewer, row) : [],
            reports: reports
                .filter(({ caseId }) => caseId === row.id)
                .map((report) => ({ ...report, asReported: asReported(report, contentOf(row)) })),
            can: { decide: moderates(viewer), delete: abilitiesOf(viewer, row).restore },
        };
    });
}

export async function listCases(ctx, viewer, { status, ...page }) {
    const cases = casesFor(ctx, viewer).where('moderationCases.status', '=', status);
    const { items, nextCursor } = await paginate(cases, page, { by: { 'moderationCases.seq': 'number' } });
    return { items: await caseViews(ctx, viewer, items), nextCursor };
}

export async function readCase(ctx, viewer, id) {
    const row = await casesFor(ctx, viewer).where('moderationCases.id', '=', id).executeTakeFirst();
    return (await caseViews(ctx, viewer, [found(row, say.gone())]))[0];
}
