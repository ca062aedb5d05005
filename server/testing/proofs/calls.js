import { randomUUID } from 'node:crypto';
import { toJsonSchema } from '../../platform/http/schemas.js';
import { ROUTES } from './table.js';
import { photo, uploadAs } from './things.js';

export const nameOf = ({ method, url }) => `${method} ${url}`;

/** The route that hands out the signed link which this one serves, if it serves one. */
export const issuerOf = (route) =>
    route.url.startsWith('/content/') ? 'GET /files/:id/link' : /^(.*)\/:token$/.exec(nameOf(route))?.[1];

/** The table's cases for a route, one for each input of each of its rows. */
export const casesOf = (route) =>
    Object.entries(ROUTES)
        .filter(([title]) => title.split(',')[0] === nameOf(route))
        .flatMap(([title, [allowed, kind, ...inputs]]) =>
            (inputs.length > 0 ? inputs : [{}]).map((input) => ({ route, title, allowed, kind, input })),
        );

/** The JSON schema of what a route takes in its body or query. */
export const inputSchemaOf = ({ body, query }) =>
    (body ?? query) ? toJsonSchema(body ?? query, 'input') : {};

/** Every place in a JSON schema that holds a value, as `{ path, schema }`. A list is followed into its first item. */
export function* placesIn(schema, path = []) {
    if (path.length > 0) yield { path, schema };
    for (const [name, part] of Object.entries(schema.properties ?? {}))
        yield* placesIn(part, [...path, name]);
    if (schema.items) yield* placesIn(schema.items, [...path, 0]);
    for (const option of schema.anyOf ?? []) yield* placesIn(option, path);
}

export const valueAt = (input, path) => path.reduce((part, key) => part?.[key], input);

export function withValue(input, [key, ...rest], value) {
    if (key === undefined) return value;
    return key === 0
        ? [withValue(input?.[0], rest, value)]
        : { ...input, [key]: withValue(input?.[key], rest, value) };
}

// A generated object may have a `toString` that is no function.
const queryOf = (input) =>
    new URLSearchParams(
        Object.entries(input ?? {}).map(([name, value]) => [
            name,
            typeof value === 'object' ? JSON.stringify(value) : value,
        ]),
    );

function photoForm() {
    const form = new FormData();
    form.append('purpose', 'photo');
    form.append('file', new Blob([photo]), 'photo.jpg');
    return form;
}

export const changesCredentials = ({ method, url }) =>
    method !== 'GET' && /^\/me\/(password|second-factor|recovery-codes)/.test(url);

/** A valid call of a case for one caller, on `it` or else a fresh thing: `{ it, input, send(changes?) }`. */
export async function prepareCall(world, { route, kind, input }, caller, it) {
    const me = world.callers[caller];
    // One who may not upload still makes the call, with an id that leads nowhere.
    const orAnyId = (uploading) => uploading.catch(() => randomUUID());
    it ??= kind && (await world.own.make[kind]());
    const tools = {
        ...world.own,
        me,
        it,
        photoForm,
        upload: (purpose, file) => orAnyId(uploadAs(me, purpose, file)),
        uploadPayslip: () => orAnyId(world.own.payslipFile(me)),
    };
    const valid = typeof input === 'function' ? await input(tools) : input;
    async function send({ id = it?.id, input: sent = valid } = {}) {
        const path = route.url.replace(/:(\w+)/g, (_, name) =>
            encodeURIComponent(name === 'id' ? id : valid[name]),
        );
        const reply = await (route.method === 'GET'
            ? me.send('GET', `${path}?${queryOf(sent)}`)
            : me.send(route.method, path, route.body || route.form ? sent : undefined));
        if (changesCredentials(route)) await world.mendCredentials();
        if (reply.status < 400 && route.method !== 'GET') await world.mend();
        return { ...reply, sent: path + JSON.stringify(sent), text: String(reply.bytes) };
    }
    return { it, input: valid, send };
}
