import { Refusal, conflict, notFound } from '../errors.js';

function refusalFor(ctx, error) {
    if (error instanceof Refusal) return error;
    if (ctx.dialect.isDuplicate(error)) return conflict('This already exists.');
    if (error.statusCode >= 400 && error.statusCode < 500)
        return new Refusal(error.statusCode, error.message, 'invalid');
    return null;
}

/** Every failure answers `{message, code}`. What we did not foresee is logged and not shown. */
export function registerErrorReplies(app, ctx) {
    app.setNotFoundHandler(() => {
        throw notFound('address');
    });
    app.setErrorHandler((error, request, reply) => {
        const refusal = refusalFor(ctx, error);
        if (!refusal) request.log.error({ err: error }, 'a request failed');
        const { status, message, code } =
            refusal ?? new Refusal(500, 'Something went wrong on the server. Try again.', 'server_error');
        return reply.code(status).type('application/json; charset=utf-8').send({ message, code });
    });
}
