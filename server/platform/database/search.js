import { wordsOf } from '../../../rules/text.js';
import { paginate, seqBefore } from './paging.js';
import { inChunks } from './rows.js';

const LONGEST_WORD = 40;
const MOST_INDEXED_WORDS = 20_000;
const MOST_SEARCHED_WORDS = 12;
const MOST_JOINED_PARTS = 4;

const HYPHENATED = /[\p{L}\p{N}\p{M}]+(?:[-\u00ad\u2010\u2011][\p{L}\p{N}\p{M}]+)*/gu;

const distinct = (words, most) =>
    [...new Set(words.map((word) => [...word].slice(0, LONGEST_WORD).join('')))].slice(0, most);

/** The parts of each word or hyphenated compound of a text. */
const compoundsOf = (text) => (text.match(HYPHENATED) ?? []).map((run) => run.split(/[^\p{L}\p{N}\p{M}]/u));

/** A text's words, and each part of a compound joined to those after it: "guest-wi-fi" adds "guestwifi" and "wifi". */
function indexedWords(text) {
    const joined = compoundsOf(text).flatMap((parts) =>
        parts.slice(0, -1).map((_, at) => parts.slice(at, at + MOST_JOINED_PARTS).join('')),
    );
    return distinct([...wordsOf(text), ...wordsOf(joined.join(' '))], MOST_INDEXED_WORDS);
}

/** The lists of words that a search stands for: "wi-fi" is "wi fi" or "wifi". */
function spellingsOf(text) {
    const joined = compoundsOf(text).map((parts) => parts.join(''));
    const spellings = [text, joined.join(' ')].map((one) =>
        distinct(wordsOf(one), MOST_SEARCHED_WORDS).join(' '),
    );
    return [...new Set(spellings)].filter(Boolean).map((words) => words.split(' '));
}

/**
 * A word index (made by `dialect.createWordIndex`) over the rows of another table, keyed by their `seq`.
 * Search ignores case, accents and hyphens, and finds rows that have a word starting with each word asked for.
 */
export function wordIndex(table) {
    const remove = (tx, seq) => tx.db.deleteFrom(table).where('rowid', '=', seq).execute();
    const rowOf = ({ seq, text }) => ({ rowid: seq, words: indexedWords(text).join(' ') });
    const add = (tx, seq, text) => tx.db.insertInto(table).values(rowOf({ seq, text })).execute();
    return {
        add,
        remove,
        replace: async (tx, seq, text) => {
            await remove(tx, seq);
            await add(tx, seq, text);
        },
        /** `replace` for a list of `{ seq, text }`. */
        async replaceAll(tx, texts) {
            for (const rows of inChunks(texts.map(rowOf))) {
                await tx.db
                    .deleteFrom(table)
                    .where(
                        'rowid',
                        'in',
                        rows.map(({ rowid }) => rowid),
                    )
                    .execute();
                await tx.db.insertInto(table).values(rows).execute();
            }
        },
        /** The test that `find` makes, as a `where` argument that works row by row: for a few rows among many. */
        has: (ctx, seqColumn, text) => (eb) => {
            const spellings = spellingsOf(text);
            if (spellings.length === 0) return eb.lit(false);
            const row = eb.selectFrom(table).select('rowid').whereRef(`${table}.rowid`, '=', seqColumn);
            return eb(row.where(ctx.dialect.rowHasWords(table, spellings)), 'is not', null);
        },
        /** A page of the query's rows that have the words, newest first. */
        async find(ctx, query, seqColumn, text, page) {
            const spellings = spellingsOf(text);
            let found = { items: [], nextCursor: null };
            if (spellings.length === 0) return found;
            // Each join covers more rows than the one before, and the last covers all.
            for (const join of ctx.dialect.wordJoins(table, spellings, seqBefore(page.cursor))) {
                found = await paginate(join(query, seqColumn), page, {
                    by: { [`${table}.rowid`]: 'number' },
                });
                if (found.nextCursor) break;
            }
            return found;
        },
    };
}
