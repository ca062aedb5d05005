import { inChunks } from '../../platform/database/rows.js';
import { Refusal } from '../../platform/errors.js';
import { readPdfText, reflowPdf } from '../../platform/pdf/index.js';
import { keepPages } from './pages.js';
import { documentWords } from './queries.js';

const MOST_INDEXED_PAGES = 500;
const FILES_A_JOB = 20;

/** Leaves these documents findable by their titles alone. */
export const indexTitles = (tx, documents) =>
    documentWords.replaceAll(
        tx,
        documents.map(({ seq, title }) => ({ seq, text: title })),
    );

/** Makes documents findable by their titles at once, and by their text once a job has read it. */
export async function indexDocuments(tx, documents) {
    await indexTitles(tx, documents);
    for (const chunk of inChunks(documents, FILES_A_JOB))
        await tx.enqueue('documents.indexMany', { ids: chunk.map(({ id }) => id) });
}

function asUnread(error) {
    if (error instanceof Refusal) return { pages: [] };
    throw error;
}

/** Reads a file's text, a scan's by OCR. A locked file, or one too complex to read, is found by its title alone. */
export async function indexText(ctx, { id }) {
    const isLive = (eb) => eb('documents.id', '=', id).and('recalledAt', 'is', null);
    const file = await ctx.db
        .selectFrom('documents')
        .where(isLive)
        .innerJoin('files', 'files.id', 'documents.fileId')
        .selectAll('files')
        .executeTakeFirst();
    if (!file) return;
    const options = { mostPages: MOST_INDEXED_PAGES };
    const { pages } = await readPdfText(ctx, file, options).catch(asUnread);
    const reflowed = await reflowPdf(ctx, file, options).catch(asUnread);
    await ctx.transaction(async (tx) => {
        // The update changes nothing. It holds the row, so that a recall cannot slip in before the words.
        const document = await tx.db
            .updateTable('documents')
            .set({ fileId: file.id })
            .where(isLive)
            .where('fileId', '=', file.id)
            .returning(['seq', 'title'])
            .executeTakeFirst();
        if (!document) return;
        await documentWords.replace(tx, document.seq, [document.title, ...pages].join('\n'));
        await keepPages(tx, id, reflowed, pages);
    });
}

export async function indexTexts(ctx, { ids }) {
    for (const id of ids) await indexText(ctx, { id });
}
