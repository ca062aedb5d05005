import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { mapTranslations } from '../../../rules/translations.js';
import { rankOf } from '../../../rules/urgent.js';
import { ANY_VIEWER, linkStencil } from '../../core/files/index.js';
import { prepared } from '../../platform/database/prepared.js';
import { serialize } from '../../platform/http/schemas.js';
import { inFull, preparedPosts, withAudience } from './queries.js';
import { countsOf, countsSchema, ownFieldsOf, ownFieldsSchema, postView, steadyPostSchema } from './views.js';
import { translationsSchema } from './words.js';

const MOST_REMEMBERED = 1000;

const memories = new WeakMap();

function memoryOf(ctx) {
    if (!memories.has(ctx)) memories.set(ctx, new LRUCache({ max: MOST_REMEMBERED }));
    return memories.get(ctx);
}

/** Adds a number that grows when a post changes, or anyone's name, department or photo does. */
const withAge = (posts, $) =>
    posts.select(
        sql`posts.stamp + (select "rosterRevision" from companies where id = ${$.companyId})`.as('age'),
    );

function recall(memory, { seq, age }) {
    const known = memory.get(seq);
    return known?.age === age ? known : undefined;
}

/** An object's JSON without its braces, to be joined with others. */
const membersOf = (schema, value) => serialize(schema, value).slice(1, -1);

const countsPart = (row) => ({
    countsStamp: row.countsStamp,
    counts: membersOf(countsSchema, countsOf(row)),
});

const translationsPart = (translations) => membersOf(translationsSchema, { translations });

const UNTRANSLATED = '"translations":null';

async function remember(ctx, row) {
    const { seq, age, authorId, state, isAnnouncement } = row;
    const view = postView(ctx, ANY_VIEWER, await withAudience(ctx, row));
    const steady = linkStencil(membersOf(steadyPostSchema, view));
    const translated = mapTranslations(view.translations, (one, code) => translationsPart({ [code]: one }));
    const known = {
        age,
        pinRank: row.pinOrder && rankOf(row),
        steady,
        translated,
        post: { authorId, state, isAnnouncement },
        ...countsPart(row),
    };
    memoryOf(ctx).set(seq, known);
    return known;
}

const countsBySeq = prepared(({ db }, $) =>
    db
        .selectFrom('posts')
        .select(['countsStamp', 'likeCount', 'celebrateCount', 'supportCount', 'commentCount'])
        .where('seq', '=', $.seq),
);

async function recount(ctx, known, seq) {
    const [row] = await countsBySeq(ctx, { seq });
    if (row.countsStamp > known.countsStamp) Object.assign(known, countsPart(row));
}

/** Returns `(row, known) => entry`. Plain posts of others that the viewer has not touched have the same own fields. */
function entryMaker(ctx, viewer) {
    const ownJson = (row, { post }) => membersOf(ownFieldsSchema, ownFieldsOf(viewer, row, post));
    const isUsual = (row, { post }) => !post.isAnnouncement && !row.myReaction && post.authorId !== viewer.id;
    let usual;
    return (row, known) => ({
        seq: row.seq,
        pinRank: known.pinRank,
        toJson() {
            const own = isUsual(row, known) ? (usual ??= ownJson(row, known)) : ownJson(row, known);
            const translation = known.translated?.[viewer.language.code] ?? UNTRANSLATED;
            return `{${known.steady(ctx, viewer)},${translation},${known.counts},${own}}`;
        },
    });
}

/**
 * Reads a page as `{ seq, pinRank, toJson }`. Most of a read's cost is carrying columns out of the database and
 * into JSON, and everyone reads the same few posts. So the database always says which posts, with their stamps and
 * the viewer's own marks, and the rest is remembered. Counts are remembered apart, since they change far more often,
 * and so is each translation, since a reader gets only their own.
 */
export function pageReader(build) {
    const reading = (columns) => preparedPosts((posts, $, ctx) => build(withAge(columns(posts), $), $, ctx));
    const glance = reading((posts) => posts.select(['posts.seq', 'posts.countsStamp']));
    const whole = reading(inFull);
    return async (ctx, viewer, values) => {
        const memory = memoryOf(ctx);
        let rows = await glance(ctx, viewer, values);
        let known = rows.map((row) => recall(memory, row));
        if (!known.every(Boolean)) {
            rows = await whole(ctx, viewer, values);
            known = await Promise.all(rows.map((row) => recall(memory, row) ?? remember(ctx, row)));
        }
        for (const [at, { seq, countsStamp }] of rows.entries())
            if (countsStamp > known[at].countsStamp) await recount(ctx, known[at], seq);
        const entryOf = entryMaker(ctx, viewer);
        return rows.map((row, at) => entryOf(row, known[at]));
    };
}
