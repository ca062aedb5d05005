import pino from 'pino';

const MOST_UNWRITTEN_BYTES = 4 * 1024 * 1024;

// A database error's other fields can quote the row that failed.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

// Fastify's own messages would name the address.
const req = ({ method }) => ({ method });

/** JSON lines on standard error. */
export function createLog({ logLevel }) {
    const lines = pino.destination({ dest: 2, sync: false, maxLength: MOST_UNWRITTEN_BYTES });
    // A log on a full disk loses lines; it must not end the server.
    lines.on('error', () => {});
    return pino({ level: logLevel, serializers: { err, req } }, lines);
}

/** One line a request. It names the route and never the address, which can hold a signed link or a search. */
export function logRequest(request, reply, done) {
    const { method, routeOptions } = request;
    request.log.info({
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
    });
    done();
}
