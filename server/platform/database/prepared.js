import { CompiledQuery } from 'kysely';

const MARK = '\0';
const statementNames = new Map();

/** The statement name of a hot query's SQL, or undefined for any other query. */
export const statementNameOf = (text) => statementNames.get(text);

const placeholders = new Proxy({}, { get: (_, name) => MARK + name });

function compile(build, ctx) {
    const { sql, parameters } = build(ctx, placeholders).compile();
    if (!statementNames.has(sql)) statementNames.set(sql, `hot_${statementNames.size}`);
    const readers = parameters.map((parameter) => {
        if (typeof parameter !== 'string' || parameter[0] !== MARK) return () => parameter;
        const name = parameter.slice(1);
        return (values) => values[name];
    });
    return { sql, readers };
}

/**
 * A hot query, built and compiled once. `build(ctx, $)` uses `$.name` where a value goes, and must not
 * branch on one. Returns `(ctx, values) => rows`.
 */
export function prepared(build) {
    const byDialect = {};
    return async (ctx, values) => {
        const { sql, readers } = (byDialect[ctx.dialect.name] ??= compile(build, ctx));
        const parameters = readers.map((read) => read(values));
        return (await ctx.db.executeQuery(CompiledQuery.raw(sql, parameters))).rows;
    };
}
