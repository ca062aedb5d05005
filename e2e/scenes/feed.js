export const scenes = {
    feed: { as: 'sofia' },
    compose: {
        as: 'helena',
        path: 'compose',
        async open(hr) {
            for (const choice of ['Announcement', 'Departments', 'Sales']) await hr.choose(choice);
        },
    },
};
