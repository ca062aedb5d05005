import pino from 'pino';

// A database error's other fields can quote the row that failed.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** JSON lines on standard error. */
export const createLog = ({ logLevel }) =>
    pino({ level: logLevel, serializers: { err } }, pino.destination({ dest: 2, sync: false }));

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
