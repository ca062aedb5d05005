/** Opens the reach of the newest must-read that is addressed to a group. */
async function openReach(hr, { app }) {
    const { subjectType, subjectId } = await app.ctx.db
        .selectFrom('trackedSubjects')
        .selectAll()
        .where('requiresAck', '=', true)
        .where('employeeId', 'is', null)
        .where('audienceId', 'is', null)
        .orderBy('seq', 'desc')
        .executeTakeFirstOrThrow();
    await hr.go(`console/reach/${subjectType}/${subjectId}`);
    await hr.sees('By department');
}

const fromReach = (step) => ({
    as: 'helena',
    async open(hr, cast) {
        await openReach(hr, cast);
        await step?.(hr);
    },
});

export const scenes = {
    inbox: { as: 'sofia', path: 'notifications' },
    'inbox-settings': { as: 'sofia', path: 'notifications/settings' },
    reach: fromReach(),
    'reach-departments': fromReach((hr) => hr.role('button', 'Export as CSV').scrollIntoViewIfNeeded()),
    'reach-people': fromReach((hr) => hr.press(/^Operations/)),
    confirmations: { as: 'sofia', path: 'confirmations' },
    'confirmations-owed': { as: 'sofia', path: 'confirmations?show=owed' },
    'confirmations-deleted': { as: 'helena', path: 'console/deleted-must-reads' },
    'reach-remind': fromReach((hr) => hr.press(/^Remind \d+/)),
};
