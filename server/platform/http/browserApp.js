import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import { notFound } from '../errors.js';
import { say } from './wording.js';

const root = fileURLToPath(new URL('../../../dist/', import.meta.url));

const directives = {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ["'self'", 'blob:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    formAction: ["'self'"],
};

/** Serves the built browser app under /app/. Any address there that is not a file is one of its screens. */
export function registerBrowserApp(app) {
    app.get('/', (request, reply) => reply.redirect('/app/'));
    app.register(
        async (scope) => {
            await scope.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives } });
            await scope.register(serveStatic, { root, preCompressed: true, cacheControl: false });
            scope.addHook('onSend', async (request, reply) => {
                const isHashed = request.url.startsWith('/app/assets/') && reply.statusCode < 400;
                reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
            });
            scope.setNotFoundHandler((request, reply) => {
                if (request.method !== 'GET' || /^[^?]*\.\w+($|\?)/.test(request.url))
                    throw notFound(say.noFile());
                return reply.code(200).sendFile('index.html');
            });
        },
        { prefix: '/app' },
    );
}
