export const scenes = {
    'offline-feed': {
        as: 'sofia',
        async open(visitor) {
            await visitor.press('New post');
            await visitor.fill({ Message: 'Greetings from the night train.' });
            await visitor.context.setOffline(true);
            await visitor.press('Publish');
            await visitor.sees('Pending');
        },
    },
};
