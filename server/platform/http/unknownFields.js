import { invalid } from '../errors.js';
import { toJsonSchema } from './schemas.js';
import { say } from './wording.js';

const shapesIn = (schema) => (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.flatMap(shapesIn) ?? [schema];

function partOf({ properties = {}, additionalProperties, items }, key) {
    if (Object.hasOwn(properties, key)) return properties[key];
    return items ?? (additionalProperties || []);
}

/** The path of the first field in a value that none of the JSON Schemas declares. */
function unknownIn(value, schemas) {
    if (value === null || typeof value !== 'object') return undefined;
    const type = Array.isArray(value) ? 'array' : 'object';
    const shapes = schemas.flatMap(shapesIn).filter((shape) => shape.type === type);
    // A value of the wrong type is for its schema to refuse.
    if (shapes.length === 0) return undefined;
    for (const [key, part] of Object.entries(value)) {
        const known = shapes.flatMap((shape) => partOf(shape, key));
        const rest = known.length === 0 ? [] : unknownIn(part, known);
        if (rest) return [key, ...rest];
    }
    return undefined;
}

export const unknownField = (field) => invalid(say.unknownField({ field: field.slice(0, 100) }));

const inputShapes = new WeakMap();

/** Refuses a field, at any depth, that a schema would drop. With no schema, every field is unknown. */
export function refuseUnknownFields(schema, input) {
    if (schema && !inputShapes.has(schema)) inputShapes.set(schema, toJsonSchema(schema, 'input'));
    const path = unknownIn(input, [inputShapes.get(schema) ?? { type: 'object' }]);
    if (path) throw unknownField(path.join('.'));
}
