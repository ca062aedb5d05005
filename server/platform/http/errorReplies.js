import { verbatim } from '../../../rules/wording.js';
import { isDiskFull } from '../disk.js';
import { Refusal, conflict, notFound } from '../errors.js';
import { word } from '../wording.js';
import { say } from './wording.js';

const DISCARD_MS = 60_000;
const AWAY =
    /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E\w+UNREACH|STORE_UNAVAILABLE|SQLITE_BUSY|57P0.|08...|53300)$/;
// The PostgreSQL driver's own errors have no code.
const DROPPED =
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

export const unavailable = () => new Refusal(503, say.unavailable(), 'unavailable');

function refusalFor(ctx, error) {
    if (error instanceof Refusal) return error;
    if (ctx.dialect.isDuplicate(error)) return conflict(say.duplicate());
    if (error.statusCode >= 400 && error.statusCode < 500)
        return new Refusal(
            error.statusCode,
            verbatim({ text: error.message }),
            error.statusCode === 413 ? 'too_large' : 'invalid',
        );
    if (isDiskFull(error)) return new Refusal(507, say.diskFull(), 'disk_full');
    if (AWAY.test(error.code) || DROPPED.test(error.message)) return unavailable();
    return new Refusal(500, say.serverFault(), 'server_error');
}

/** A refused upload is still arriving. Unless it is read, its sender never hears why, and the connection sticks. */
function discardRest(body) {
    body.unpipe().resume();
    setTimeout(() => body.readableEnded || body.destroy(), DISCARD_MS).unref();
}

/** Every failure answers `{message, code}`. What is not the caller's fault is logged, and its detail not shown. */
export function registerErrorReplies(app, ctx) {
    app.setNotFoundHandler(() => {
        throw notFound(say.noAddress());
    });
    app.setErrorHandler((error, request, reply) => {
        const { status, phrase, code } = refusalFor(ctx, error);
        const language =
            request.viewer?.language ?? ctx.languages.accepted(request) ?? ctx.languages.named('en');
        const message = word(phrase, language);
        if (status >= 500) request.log.error({ err: error }, 'a request failed');
        if (request.raw.complete === false) discardRest(request.raw);
        return reply.code(status).type('application/json; charset=utf-8').send({ message, code });
    });
}
