import { addressTo } from '../flows/feed.js';

const found = async (person, q) => (await person.get(`/posts?q=${q}`)).items[0].id;

const openPost =
    (name, q, rest = '') =>
    async (visitor, { people }) =>
        visitor.go(`posts/${await found(people[name], q)}${rest}`);

const thenPress = (open, button) => async (visitor, cast) => {
    await open(visitor, cast);
    await visitor.role('button', button).first().click();
    await visitor.page.getByRole('dialog').waitFor();
};

async function writeAnnouncement(hr) {
    await hr.choose('Announcement');
    await hr.fill({
        'Title (optional)': 'New targets for the quarter',
        Message: 'Your manager will go through them with you this week.',
    });
    await addressTo(hr, 'Departments', 'Sales');
    for (const choice of ['Must read', 'Later']) await hr.choose(choice);
}

async function clashWithAColleague(helena, { people }) {
    const [{ id, text }] = (await people.marcus.get('/announcements?state=draft')).items;
    await helena.go(`posts/${id}/edit`);
    await helena.fill({ Message: 'Save the date: the last Friday of June, on the roof terrace.' });
    await people.marcus.patch(`/posts/${id}`, { text: `${text} Partners are welcome.` });
    await helena.press('Save draft');
    await helena.sees('Someone else changed this too');
}

const shelf = (name) => ({ as: 'helena', path: 'console/announcements', open: (hr) => hr.choose(name) });

export const scenes = {
    feed: { as: 'sofia' },
    'feed-announcements': { as: 'sofia', open: (sofia) => sofia.choose('Announcements') },
    'feed-search': {
        as: 'sofia',
        async open(sofia) {
            await sofia.press('Search');
            await sofia.fill({ 'Search posts': 'route plan' });
            await sofia.seesNo('Health plan enrolment is open');
        },
    },
    post: { as: 'sofia', open: openPost('sofia', 'cake') },
    'post-menu': {
        as: 'helena',
        open: thenPress(openPost('helena', 'dock+resurfacing'), 'Options for this announcement'),
    },
    'post-reactions': { as: 'sofia', open: openPost('sofia', 'cake', '/reactions') },
    'post-must-read': { as: 'sofia', open: openPost('sofia', 'dock+resurfacing') },
    'post-changes': { as: 'sofia', open: thenPress(openPost('sofia', 'working+home'), 'See what changed') },
    'post-edit': { as: 'priya', open: openPost('priya', 'route+planner', '/edit') },
    'post-formatted': { as: 'sofia', open: openPost('sofia', 'winter+driving') },
    'compose-translation': {
        as: 'helena',
        async open(helena, cast) {
            await openPost('helena', 'winter+driving', '/edit')(helena, cast);
            await helena.press(/^Português/);
        },
    },
    'compose-post': { as: 'sofia', path: 'compose' },
    compose: { as: 'helena', path: 'compose', open: writeAnnouncement },
    'compose-confirm': { as: 'helena', path: 'compose', open: thenPress(writeAnnouncement, 'Schedule') },
    'compose-clash': { as: 'helena', open: clashWithAColleague },
    announcements: shelf('Published'),
    'announcements-pinned': shelf('Pinned'),
    'announcements-scheduled': shelf('Scheduled'),
    moderation: { as: 'helena', path: 'console/moderation' },
    'moderation-author': {
        as: 'mateo',
        async open(visitor, { people }) {
            const { items } = await people.mateo.get('/notifications');
            await visitor.go(`moderation/${items.find(({ kind }) => kind === 'moderation').subjectId}`);
        },
    },
};
