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

async function quizIn({ app }) {
    const posts = app.ctx.db.selectFrom('posts').select('id');
    return (await posts.where('questions', 'is not', null).executeTakeFirstOrThrow()).id;
}

const ofQuiz = (as, pathOf, step) => ({
    as,
    async open(visitor, cast) {
        await visitor.go(pathOf(await quizIn(cast)));
        await step(visitor);
    },
});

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
    'reach-questions': ofQuiz(
        'helena',
        (id) => `console/reach/post/${id}`,
        (hr) => hr.role('heading', 'By department').scrollIntoViewIfNeeded(),
    ),
    'reach-in-person': ofQuiz(
        'helena',
        (id) => `console/reach/post/${id}/in-person`,
        (hr) => hr.sees('Sofia'),
    ),
    'reach-told': ofQuiz(
        'helena',
        (id) => `console/reach/post/${id}/in-person`,
        (hr) => hr.page.getByText(/^Sofia/).click(),
    ),
    'reach-answering': ofQuiz(
        'sofia',
        (id) => `posts/${id}`,
        (reader) => reader.press(/^Answer 2 questions/),
    ),
    'reach-asking': ofQuiz(
        'helena',
        (id) => `posts/${id}/edit`,
        (hr) => hr.role('group', 'Question 1').scrollIntoViewIfNeeded(),
    ),
    'reach-over-time': { as: 'helena', path: 'console/reach-over-time' },
    confirmations: { as: 'sofia', path: 'confirmations' },
    'confirmations-owed': { as: 'sofia', path: 'confirmations?show=owed' },
    'confirmations-deleted': { as: 'helena', path: 'console/deleted-must-reads' },
    'reach-remind': fromReach((hr) => hr.press(/^Remind \d+/)),
};
