export const scenes = {
    profile: { as: 'sofia', path: 'profile' },
    console: { as: 'alex', path: 'console' },
    people: { as: 'alex', path: 'console/people' },
    'people-invite': { as: 'alex', path: 'console/people/invite' },
    departments: { as: 'alex', path: 'console/departments' },
};
