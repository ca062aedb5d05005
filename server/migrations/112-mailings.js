const NORMAL_PRIORITY = 1;

/** Whom a queued job might still have written to. Each letter is judged again when it is sent. */
function candidates(db, subject, { round, isReminder, among = {}, employeeId, after = '' }) {
    const { departmentId, standing } = among;
    const written = db
        .selectFrom('mailings')
        .select('employeeId')
        .where('subjectId', '=', subject.subjectId)
        .where((eb) => eb('round', '>', round).or(eb('round', '=', round).and('heldUntil', 'is', null)));
    return db
        .selectFrom('employees')
        .select('id')
        .where('companyId', '=', subject.companyId)
        .where('id', employeeId ? '=' : '>', employeeId ?? after)
        .where('id', 'not in', written)
        .$if(!isReminder && Boolean(subject.authorId), (all) => all.where('id', '!=', subject.authorId))
        .$if(Boolean(subject.employeeId), (all) => all.where('id', '=', subject.employeeId))
        .$if(departmentId === 'none', (all) => all.where('departmentId', 'is', null))
        .$if(Boolean(departmentId) && departmentId !== 'none', (all) =>
            all.where('departmentId', '=', departmentId),
        )
        .$if(Boolean(standing) && standing !== 'missing', (all) =>
            all.where('status', standing === 'never_signed_in' ? '=' : '!=', 'invited'),
        )
        .execute();
}

/** The e-mails about must-reads that were still queued become letters. */
export async function up({ db }) {
    const jobs = await db.deleteFrom('jobs').where('name', '=', 'reach.mail').returningAll().execute();
    jobs.sort((one, other) => other.payload.round - one.payload.round);
    for (const { payload: job, runAt } of jobs) {
        const { subjectId, round, isReminder } = job;
        const subject = await db
            .selectFrom('trackedSubjects')
            .selectAll()
            .where('subjectId', '=', subjectId)
            .executeTakeFirst();
        if (!subject) continue;
        const { companyId, subjectType } = subject;
        const letter = {
            companyId,
            subjectType,
            subjectId,
            round,
            kind: isReminder ? 'reminder' : 'mustRead',
        };
        const progress = { priority: NORMAL_PRIORITY, queuedAt: runAt, dueAt: runAt, attempts: 0 };
        for (const { id } of await candidates(db, subject, job))
            await db
                .insertInto('letters')
                .values({ ...letter, ...progress, employeeId: id })
                .onConflict((clash) => clash.doNothing())
                .execute();
    }
    await db.schema.dropTable('mailings').execute();
}
