import { findable, inContext, matchesIn } from '../../../rules/find.js';
import { wordsOf } from '../../../rules/text.js';
import { inChunks, json } from '../../platform/database/rows.js';

/*
 * The text of each page of a document's current file, as the blocks of `reflowPdf`. The document's `textState` is
 * null until it has been read; then `reflowed` where it can be read as text, `findable` where it serves only to
 * find words, or `none`. The rows go with the document's own.
 */

const PAGES_A_STATEMENT = 50;
const MOST_WORDS = 12;

const textOf = (blocks) => blocks.map(({ text }) => text).join('\n');

const setState = (tx, ids, textState) =>
    tx.db.updateTable('documents').set({ textState }).where('id', 'in', ids).execute();

export async function forgetPages(tx, ids) {
    await tx.db.deleteFrom('documentPages').where('documentId', 'in', ids).execute();
    await setState(tx, ids, null);
}

/** Stores what `reflowPdf` made. `plainPages` has what OCR read of the scanned ones. */
export async function keepPages(tx, documentId, { pages, isWhole, isFaithful }, plainPages) {
    await forgetPages(tx, [documentId]);
    const rows = pages.map((own, at) => {
        const blocks = own[0]?.kind === 'scan' ? [{ kind: 'scan', text: plainPages[at] ?? '' }] : own;
        return { documentId, page: at + 1, blocks: json(blocks), words: findable(textOf(blocks)).folded };
    });
    for (const chunk of inChunks(rows, PAGES_A_STATEMENT))
        await tx.db.insertInto('documentPages').values(chunk).execute();
    await setState(tx, [documentId], isFaithful ? 'reflowed' : isWhole ? 'findable' : 'none');
}

export async function pagesOf(ctx, documentId) {
    const rows = ctx.db.selectFrom('documentPages').select('blocks').where('documentId', '=', documentId);
    return (await rows.orderBy('page').execute()).map(({ blocks }) => blocks);
}

/** The first page of each of these documents that has all of these terms. */
const firstPages = (ctx, ids, terms) =>
    ctx.db
        .selectFrom('documentPages')
        .innerJoin(
            ctx.db
                .selectFrom('documentPages')
                .select(({ fn }) => ['documentId as id', fn.min('page').as('number')])
                .where('documentId', 'in', ids)
                .where((eb) =>
                    eb.and(terms.map((term) => ctx.dialect.contains('words', findable(term).folded))),
                )
                .groupBy('documentId')
                .as('earliest'),
            (join) => join.onRef('earliest.id', '=', 'documentId').onRef('earliest.number', '=', 'page'),
        )
        .select(['documentId', 'page', 'blocks'])
        .execute();

function matchOn({ page, blocks }, term) {
    const text = textOf(blocks);
    const matches = matchesIn(findable(text), term);
    const startsAWord = ({ start }) => !/\p{L}/u.test(text.charAt(start - 1));
    return { page, term, context: inContext(text, matches.find(startsAWord) ?? matches[0]) };
}

/**
 * Adds to each found document where it has the words: the phrase if it can, else all of them, else the longest.
 * To read someone else's own document is an access that they must be able to see, so it shows only its page.
 */
export async function withMatches(ctx, documents, q) {
    const words = wordsOf(q)
        .slice(0, MOST_WORDS)
        .sort((one, other) => other.length - one.length);
    const tries = words.length > 1 ? [[q], words, ...words.slice(0, 3).map((word) => [word])] : [[q], words];
    const matches = new Map();
    for (const terms of tries) {
        const ids = documents.map(({ id }) => id).filter((id) => !matches.has(id));
        if (ids.length === 0) break;
        for (const row of await firstPages(ctx, ids, terms))
            matches.set(row.documentId, matchOn(row, terms[0]));
    }
    return documents.map((document) => {
        const match = matches.get(document.id) ?? null;
        const isPrivate = document.employeeId && !document.isAddressed;
        return { ...document, match: match && isPrivate ? { ...match, context: null } : match };
    });
}
