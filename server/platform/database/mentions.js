import { sql } from 'kysely';

/** A `where` argument: the JSON in a column holds one of these texts. */
export const mentionsAny = (ctx, column, texts) => (eb) =>
    eb.or(
        texts.map((text) =>
            ctx.dialect.contains(sql`cast(${sql.ref(column)} as text)`, JSON.stringify(text).slice(1, -1)),
        ),
    );
