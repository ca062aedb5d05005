import * as z from 'zod';
import { idField } from '../../../rules/fields.js';
import { found, wrongType } from '../errors.js';
import { BYTES, NO_CONTENT, parseInput, serialize } from './schemas.js';
import { refuseUnknownFields } from './unknownFields.js';
import { say } from './wording.js';

/** The schema of a route's path. A parameter is a UUID unless the route says otherwise. */
export const paramsOf = ({ url, params }) =>
    z.object(
        Object.fromEntries([...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, params?.[name] ?? idField])),
    );

export const statusOf = ({ response, status }) => (response === NO_CONTENT ? 204 : (status ?? 200));

/** A write does all that it was asked or nothing, so no part of one may go unread. A `form` checks its own fields. */
function refuseUnread({ method, query, body, form }, request) {
    if (method === 'GET') return;
    if (!form && request.isMultipart()) throw wrongType(say.notJson());
    refuseUnknownFields(query, request.query);
    if (!form) refuseUnknownFields(body, request.body);
}

/**
 * Mounts one declared route:
 * `{ method, url, access, summary, params?, query?, body?, bodyLimit?, response, status?, handler }`.
 * `guards(route)` gives the hooks that decide who may call. The handler gets
 * `(ctx, { viewer, params, query, body, request, reply })` and returns the response.
 */
export function mountRoute(app, ctx, route, guards) {
    const { method, url, access, summary, query, body, bodyLimit, response, handler } = route;
    if (!access || !summary || !response) {
        throw new Error(`${method} ${url} must declare its access, summary and response.`);
    }
    const params = paramsOf(route);
    const status = statusOf(route);
    app.route({
        method,
        url,
        bodyLimit,
        config: { route },
        ...guards(route),
        async handler(request, reply) {
            refuseUnread(route, request);
            const result = await handler(ctx, {
                request,
                reply: reply.code(status),
                viewer: request.viewer,
                params: found(params.safeParse(request.params).data, say.noItem()),
                query: query && parseInput(query, request.query),
                body: body && parseInput(body, request.body ?? {}),
            });
            if (response === BYTES) return reply.send(result);
            if (response === NO_CONTENT) return reply.send();
            // As bytes it is encoded once; as a string it would be measured and then encoded.
            return reply
                .type('application/json; charset=utf-8')
                .send(Buffer.from(serialize(response, result)));
        },
    });
}
