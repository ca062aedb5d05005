import { wordsOf } from '../../../rules/text.js';
import { paginate, seqBefore } from './paging.js';

const LONGEST_WORD = 40;
const MOST_INDEXED_WORDS = 20_000;
const MOST_SEARCHED_WORDS = 12;

const distinctWords = (text, most) =>
    [...new Set(wordsOf(text).map((word) => [...word].slice(0, LONGEST_WORD).join('')))].slice(0, most);

/**
 * A word index (made by `dialect.createWordIndex`) over the rows of another table, keyed by their `seq`.
 * Search ignores case and accents, and finds rows that have a word starting with each word asked for.
 */
export function wordIndex(table) {
    const remove = (tx, seq) => tx.db.deleteFrom(table).where('rowid', '=', seq).execute();
    const add = (tx, seq, text) => {
        const words = distinctWords(text, MOST_INDEXED_WORDS).join(' ');
        return tx.db.insertInto(table).values({ rowid: seq, words }).execute();
    };
    return {
        add,
        remove,
        replace: async (tx, seq, text) => {
            await remove(tx, seq);
            await add(tx, seq, text);
        },
        /** The test that `find` makes, as a `where` argument that works row by row: for a few rows among many. */
        has: (ctx, seqColumn, text) => (eb) => {
            const words = distinctWords(text, MOST_SEARCHED_WORDS);
            if (words.length === 0) return eb.lit(false);
            const row = eb.selectFrom(table).select('rowid').whereRef(`${table}.rowid`, '=', seqColumn);
            return eb(row.where(ctx.dialect.rowHasWords(table, words)), 'is not', null);
        },
        /** A page of the query's rows that have the words, newest first. */
        async find(ctx, query, seqColumn, text, page) {
            const words = distinctWords(text, MOST_SEARCHED_WORDS);
            let found = { items: [], nextCursor: null };
            if (words.length === 0) return found;
            // Each join covers more rows than the one before, and the last covers all.
            for (const join of ctx.dialect.wordJoins(table, words, seqBefore(page.cursor))) {
                found = await paginate(join(query, seqColumn), page, {
                    by: { [`${table}.rowid`]: 'number' },
                });
                if (found.nextCursor) break;
            }
            return found;
        },
    };
}
