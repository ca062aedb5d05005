import { Refusal } from '../../platform/errors.js';
import { readPdfText } from '../../platform/pdf/index.js';
import { documentWords, lockDocument } from './queries.js';

const MOST_INDEXED_PAGES = 500;

/** Makes a document findable by its title at once, and by its text once a job has read it. */
export async function indexDocument(tx, { id, seq, title }) {
    await documentWords.replace(tx, seq, title);
    await tx.enqueue('documents.index', { id }, { key: `documents.index:${id}` });
}

const liveDocument = (ctx, id) =>
    ctx.db.selectFrom('documents').where('documents.id', '=', id).where('recalledAt', 'is', null);

/** The job. A scan, a locked file or one too complex to read is found by its title alone. */
export async function indexText(ctx, { id }) {
    const file = await liveDocument(ctx, id)
        .innerJoin('files', 'files.id', 'documents.fileId')
        .selectAll('files')
        .executeTakeFirst();
    if (!file) return;
    const { pages } = await readPdfText(ctx, file, { mostPages: MOST_INDEXED_PAGES }).catch((error) => {
        if (error instanceof Refusal) return { pages: [] };
        throw error;
    });
    await ctx.transaction(async (tx) => {
        await lockDocument(tx, id);
        const document = await liveDocument(tx, id)
            .selectAll()
            .where('fileId', '=', file.id)
            .executeTakeFirst();
        if (document) await documentWords.replace(tx, document.seq, [document.title, ...pages].join('\n'));
    });
}
