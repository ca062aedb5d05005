import * as z from 'zod';
import { EVERYONE } from '../../../rules/audiences.js';
import { categorySchema, DOCUMENT_CATEGORIES } from '../../../rules/documents.js';
import { foldText } from '../../../rules/text.js';
import { lookUp } from '../../../rules/wording.js';
import { createOnce } from '../../platform/database/createOnce.js';
import { countOf, hasAny } from '../../platform/database/rows.js';
import { conflict, forbidden, found, invalid } from '../../platform/errors.js';
import { emit } from '../../platform/events.js';
import { pageOf } from '../../platform/http/schemas.js';
import { can, WHOLE_COMPANY } from '../../core/permissions/index.js';
import { say } from './wording.js';

const MOST_CATEGORIES = 100;

/* A company's own categories. One is retired and never deleted, so whatever was filed under it keeps its name. */

const viewSchema = z.object({ id: z.string(), name: z.string(), isRetired: z.boolean() });

const rowsOf = (ctx, { companyId }) =>
    ctx.db
        .selectFrom('documentCategories')
        .select(['id', 'name', 'isRetired'])
        .where('companyId', '=', companyId);

const isStandard = (category) => DOCUMENT_CATEGORIES.includes(category);

/** The company's own categories, by name, as `{ id, name, isRetired }`. */
export const categoriesOf = (ctx, viewer) => rowsOf(ctx, viewer).orderBy('sortName').execute();

/** Refuses a category that is neither standard nor this company's. */
export async function checkCategory(ctx, viewer, category) {
    if (!category || isStandard(category)) return;
    if (!(await hasAny(rowsOf(ctx, viewer).where('id', '=', category)))) throw invalid(say.noCategory());
}

/** A category's name in the plural, as a phrase. */
export const categoryName = (category) =>
    isStandard(category)
        ? say.category({ category })
        : say.ownCategory({ name: lookUp('documentCategory', category) });

/** Runs `change(tx)`, which resolves to a category's id, and answers with that category. */
function changing(ctx, viewer, change) {
    if (!can(viewer, 'documents', WHOLE_COMPANY)) throw forbidden(say.categoriesAreShared());
    const { companyId } = viewer;
    return ctx.transaction(async (tx) => {
        await tx.lock(`documentCategories:${companyId}`);
        const id = await change(tx);
        const event = { type: 'document.categories', schema: z.object({}), data: {} };
        emit(tx, { companyId, to: { audience: EVERYONE }, ...event });
        return rowsOf(tx, viewer).where('id', '=', id).executeTakeFirst();
    });
}

async function freeName(tx, viewer, id, name) {
    const sortName = foldText(name);
    const others = rowsOf(tx, viewer).where('sortName', '=', sortName).where('id', '!=', id);
    if (isStandard(sortName) || (await hasAny(others))) throw conflict(say.categoryNameTaken({ name }));
    return { name, sortName };
}

function addCategory(ctx, viewer, { id: wantedId, name }) {
    const owner = { companyId: viewer.companyId };
    return changing(ctx, viewer, (tx) =>
        createOnce(tx, { table: 'documentCategories', id: wantedId, owner }, async (id) => {
            if ((await countOf(rowsOf(tx, viewer).clearSelect())) >= MOST_CATEGORIES)
                throw conflict(say.tooManyCategories({ most: MOST_CATEGORIES }));
            const row = { id, ...owner, ...(await freeName(tx, viewer, id, name)), isRetired: false };
            await tx.db.insertInto('documentCategories').values(row).execute();
        }),
    );
}

const changeCategory = (ctx, viewer, id, changes) =>
    changing(ctx, viewer, async (tx) => {
        const before = found(
            await rowsOf(tx, viewer).where('id', '=', id).executeTakeFirst(),
            say.noCategory(),
        );
        const { name, isRetired } = { ...before, ...changes };
        await tx.db
            .updateTable('documentCategories')
            .set({ ...(await freeName(tx, viewer, id, name)), isRetired })
            .where('id', '=', id)
            .execute();
        return id;
    });

export const categoryRoutes = [
    {
        method: 'GET',
        url: '/document-categories',
        access: ['member', 'leaver', 'documents'],
        summary: "List all of the company's own categories of documents, by name",
        response: pageOf(viewSchema, { can: z.object({ edit: z.boolean() }) }),
        handler: async (ctx, { viewer }) => ({
            items: await categoriesOf(ctx, viewer),
            nextCursor: null,
            can: { edit: can(viewer, 'documents', WHOLE_COMPANY) },
        }),
    },
    {
        method: 'POST',
        url: '/document-categories',
        access: 'documents',
        summary: 'Add a category of documents',
        body: categorySchema,
        status: 201,
        response: viewSchema,
        handler: (ctx, { viewer, body }) => addCategory(ctx, viewer, body),
    },
    {
        method: 'PATCH',
        url: '/document-categories/:id',
        access: 'documents',
        summary: 'Rename a category, or retire it so that forms no longer offer it',
        body: z.object({ name: categorySchema.shape.name, isRetired: z.boolean() }).partial(),
        response: viewSchema,
        handler: (ctx, { viewer, params, body }) => changeCategory(ctx, viewer, params.id, body),
    },
];
