/** Records that the device of this sign-in shows notifications, or with no token that it does not. */
export const setPushToken = (ctx, { id: employeeId, sessionId }, token) =>
    ctx.transaction(({ db }) =>
        token
            ? db
                  .insertInto('pushTokens')
                  .values({ sessionId, employeeId, token })
                  .onConflict((clash) => clash.column('sessionId').doUpdateSet({ token }))
                  .execute()
            : db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute(),
    );

const isSignedIn = ({ exists, selectFrom }) =>
    exists(
        selectFrom('sessions')
            .select('sessions.id')
            .whereRef('sessions.id', '=', 'pushTokens.sessionId')
            .where('sessions.ended', '=', false),
    );

/** A selection over `employees`: how many of the person's signed-in devices show notifications. */
export const pushDevices = (eb) =>
    eb
        .selectFrom('pushTokens')
        .select(eb.fn.countAll().as('count'))
        .whereRef('pushTokens.employeeId', '=', 'employees.id')
        .where(isSignedIn)
        .as('pushDevices');

export const forgetStaleTokens = (ctx) =>
    ctx.transaction(({ db }) =>
        db
            .deleteFrom('pushTokens')
            .where((eb) => eb.not(isSignedIn(eb)))
            .execute(),
    );
