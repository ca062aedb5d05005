import { drawPortrait } from '../../server/demo/portrait.js';

const people = (open) => ({ as: 'alex', path: 'console/people', open });

const person = (name, next) =>
    people(async (admin) => {
        await admin.fill({ 'Search people': name });
        await admin.page.getByText(new RegExp(`^${name} `)).click();
        await admin.sees('Access');
        await next?.(admin);
    });

export const scenes = {
    profile: { as: 'sofia', path: 'profile' },
    'profile-crop': {
        as: 'sofia',
        path: 'profile',
        async open(sofia) {
            const buffer = await drawPortrait('tan brown bun', 1);
            await sofia.attach('Change photo', { name: 'me.jpg', mimeType: 'image/jpeg', buffer });
            await sofia.press('Zoom in');
        },
    },
    'profile-password': { as: 'sofia', path: 'profile/password' },
    console: { as: 'alex', path: 'console' },
    people: people(),
    'people-filtered': { as: 'alex', path: 'console/people?status=invited' },
    'people-filters': people((admin) => admin.press('Filter')),
    'people-invite': { as: 'alex', path: 'console/people/invite' },
    'people-person': person('Priya'),
    'people-edit': person('Priya', (admin) => admin.press(/^Edit details/)),
    'people-code': person('Omar', async (admin) => {
        await admin.press(/^New code/);
        await admin.press('Create code');
        await admin.sees('Copy link');
    }),
    'people-rights': person('Tomasz', (admin) => admin.press(/^Rights/)),
    'people-move': people(async (admin) => {
        if (admin.page.viewportSize().width < 900) await admin.press('Select several');
        await admin.choose(/^Select Amara/);
        await admin.choose(/^Select Chloe/);
        await admin.press('Change 2 people');
        await admin.press(/^Site:/);
    }),
    'console-limited': { as: 'tomasz', path: 'console' },
    groups: { as: 'alex', path: 'console/groups' },
    departments: { as: 'alex', path: 'console/departments' },
};
