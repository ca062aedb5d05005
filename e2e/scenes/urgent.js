const drillIn = ({ app }) =>
    app.ctx.db.selectFrom('posts').selectAll().where('rollCall', '=', true).executeTakeFirstOrThrow();

export const scenes = {
    'urgent-send': {
        as: 'helena',
        async open(hr) {
            await hr.go('console/urgent');
            await hr.choose('Leave the building');
        },
    },
    'urgent-board': {
        as: 'helena',
        async open(hr, cast) {
            await hr.go(`console/roll-call/${(await drillIn(cast)).id}`);
            await hr.sees('Diego');
        },
    },
    // A notice in force would cover the other scenes too, so this one visitor is shown the drill as it was.
    'urgent-cover': {
        as: 'sofia',
        async open(reader, cast) {
            const json = { items: [{ ...(await drillIn(cast)), isOwed: true }] };
            await reader.context.route('**/urgent-notices', (route) => route.fulfill({ json }));
            await reader.go('feed');
            await reader.role('heading', 'Urgent notice').waitFor();
        },
    },
};
