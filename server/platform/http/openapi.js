import swagger from '@fastify/swagger';
import * as z from 'zod';
import { paramsOf, statusOf } from './routes.js';
import { BYTES, NO_CONTENT, toJsonSchema } from './schemas.js';

const refusal = toJsonSchema(z.object({ message: z.string(), code: z.string() }), 'output');

function responseOf({ response }) {
    if (response === NO_CONTENT) return { type: 'null' };
    return response === BYTES ? { type: 'string', format: 'binary' } : toJsonSchema(response, 'output');
}

function describe(route) {
    const body = route.body ?? route.form;
    return {
        summary: route.summary,
        description: `Access: ${route.access}.`,
        tags: [route.url.split('/')[1]],
        security: route.access === 'public' ? [] : [{ bearer: [] }],
        params: toJsonSchema(paramsOf(route), 'input'),
        ...(route.query && { querystring: toJsonSchema(route.query, 'input') }),
        ...(route.form && { consumes: ['multipart/form-data'] }),
        ...(body && { body: toJsonSchema(body, 'input') }),
        response: { [statusOf(route)]: responseOf(route), '4xx': refusal },
    };
}

/** Makes `app.swagger()` describe the declared routes. */
export const registerOpenApi = (app, version) =>
    app.register(swagger, {
        openapi: {
            info: { title: 'HR Hub', version },
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        },
        transform: ({ url, route: { config } }) => ({
            url,
            schema: config?.route ? describe(config.route) : { hide: true },
        }),
    });
