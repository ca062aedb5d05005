import { plainText } from '../../../rules/markdown.js';
import { excerpt } from '../../../rules/text.js';
import { WHOLE_COMPANY, can } from '../../core/permissions/index.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { mapPage, paginate } from '../../platform/database/paging.js';
import { countOf, json } from '../../platform/database/rows.js';
import { conflict, forbidden, found, invalid } from '../../platform/errors.js';
import { say } from './wording.js';

/* A template is for everyone in the company who may announce. */

const MOST_TEMPLATES = 100;

const templatesOf = (ctx, { companyId }) =>
    ctx.db.selectFrom('postTemplates').where('companyId', '=', companyId);

const templateView = (viewer, { id, authorId, content }) => ({
    id,
    name: content.title ?? excerpt(plainText(content), 60),
    content,
    can: { delete: authorId === viewer.id || can(viewer, 'announce', WHOLE_COMPANY) },
});

async function readTemplate(ctx, viewer, id) {
    const row = await templatesOf(ctx, viewer).selectAll().where('id', '=', id).executeTakeFirst();
    return templateView(viewer, found(row, say.templateGone()));
}

export async function listTemplates(ctx, viewer, page) {
    const rows = await paginate(templatesOf(ctx, viewer).selectAll(), page, { by: { seq: 'number' } });
    return mapPage(rows, (row) => templateView(viewer, row));
}

export const keepTemplate = (ctx, viewer, { id, content }) =>
    ctx.transaction(async (tx) => {
        const { companyId, id: authorId } = viewer;
        if (!content.title && !content.text) throw invalid(say.templateUnnamed());
        const keptId = await createOnce(
            tx,
            { table: 'postTemplates', id, owner: { authorId } },
            async (newId) => {
                await tx.lock(`templates:${companyId}`);
                if ((await countOf(templatesOf(tx, viewer))) >= MOST_TEMPLATES)
                    throw conflict(say.tooManyTemplates({ most: MOST_TEMPLATES }));
                const row = {
                    id: newId,
                    seq: await tx.nextSeq(),
                    companyId,
                    authorId,
                    content: json(content),
                };
                await tx.db.insertInto('postTemplates').values(row).execute();
            },
        );
        return readTemplate(tx, viewer, keptId);
    });

export const deleteTemplate = (ctx, viewer, id) =>
    ctx.transaction(async (tx) => {
        if (!(await readTemplate(tx, viewer, id)).can.delete) throw forbidden(say.notYours());
        await tx.db.deleteFrom('postTemplates').where('id', '=', id).execute();
    });
