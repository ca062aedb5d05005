export const scenes = {
    mood: { as: 'sofia', path: 'mood', open: (employee) => employee.choose('Good, 4 of 5') },
    'mood-logged': { as: 'kwame', path: 'mood' },
    climate: { as: 'helena', path: 'console/climate' },
    'climate-signed-notes': { as: 'helena', path: 'console/climate/signed-notes' },
};
