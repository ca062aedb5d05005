import compileSerializer from 'fast-json-stringify';
import * as z from 'zod';
import { isZods, phraseOfIssue } from '../../../rules/wording.js';
import { invalid } from '../errors.js';
import { say } from './wording.js';

export const pageOf = (item, more) =>
    z.object({ items: z.array(item), nextCursor: z.string().nullable(), ...more });

/** The response of a route that answers 204. */
export const NO_CONTENT = Symbol('no content');

/** The response of a route that sends a file. */
export const BYTES = Symbol('bytes');

function closeObject({ jsonSchema }) {
    if (jsonSchema.type === 'object') jsonSchema.additionalProperties ??= false;
}

export const toJsonSchema = (schema, io) =>
    z.toJSONSchema(schema, { target: 'openapi-3.0', io, unrepresentable: 'any', override: closeObject });

/** A reply that its handler has put together from parts, each made by `serialize`. */
export class Serialized {
    constructor(json) {
        this.json = json;
    }
}

const serializers = new WeakMap();

/** JSON with the schema's fields alone. Each schema is compiled on first use, which keeps start-up short. */
export function serialize(schema, value) {
    if (value instanceof Serialized) return value.json;
    const serializer =
        serializers.get(schema) ??
        serializers.set(schema, compileSerializer(toJsonSchema(schema, 'output'))).get(schema);
    return serializer(value);
}

/** The input as the schema reads it, or a 400 with the first fault. */
export function parseInput(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (!error) return data;
    const [issue] = error.issues;
    const phrase = phraseOfIssue(issue);
    // Our own messages are sentences that name their field; zod's are not.

    throw invalid(
        !isZods(issue) || issue.path.length === 0
            ? phrase
            : say.badField({ field: issue.path.join('.'), fault: phrase }),
    );
}
