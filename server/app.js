import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { MINUTE } from '../rules/days.js';
import { admit, admitAgain } from './core/sessions/index.js';
import { openHub } from './open.js';
import { tooFast } from './platform/errors.js';
import { registerBrowserApp } from './platform/http/browserApp.js';
import { drainOnClose } from './platform/http/draining.js';
import { registerErrorReplies } from './platform/http/errorReplies.js';
import { registerOpenApi } from './platform/http/openapi.js';
import { mountRoute } from './platform/http/routes.js';
import { logRequest } from './platform/log.js';
import { version } from './version.js';
import { say } from './platform/http/wording.js';

const CALLS_A_MINUTE = 60_000;
const SILENT_CONNECTION_MS = 5 * MINUTE;

function keepPrivate(request, reply, done) {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
}

/** Assembles the application. `app.ctx` is what its actions work with; closing the app closes that too. */
export async function buildApp(settings, options) {
    const ctx = await openHub(settings, { ...options, isServer: true });
    const app = Fastify({
        loggerInstance: ctx.log,
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: settings.trustProxy ?? false,
        connectionTimeout: SILENT_CONNECTION_MS,
        routerOptions: { maxParamLength: 200 },
    });
    app.decorate('ctx', ctx).decorateRequest('viewer', null);
    app.addHook('onRequest', keepPrivate).addHook('onResponse', logRequest).addHook('onClose', ctx.close);
    drainOnClose(app);
    registerErrorReplies(app, ctx);
    await registerOpenApi(app, version);
    await app.register(multipart);
    await app.register(rateLimit, { global: false });

    const limitCalls = app.rateLimit({
        max: CALLS_A_MINUTE,
        timeWindow: MINUTE,
        keyGenerator: ({ viewer }) => viewer.id,
        errorResponseBuilder: () => tooFast(say.tooManyCalls()),
    });
    const guards = (route) =>
        route.access !== 'public' && {
            onRequest: [admit(ctx, route), limitCalls],
            preHandler: route.method === 'GET' ? [] : [admitAgain(ctx, route)],
        };
    for (const route of ctx.registry.routes) mountRoute(app, ctx, route, guards);
    for (const attach of ctx.registry.attachments) attach(app, ctx);
    registerBrowserApp(app);

    await app.ready();
    await ctx.jobs.start();
    return app;
}
