export const scenes = {
    'retention-periods': { as: 'alex', path: 'console/retention/periods' },
    'person-erase': {
        as: 'alex',
        path: 'console/people?status=deactivated',
        async open(admin) {
            await admin.text('Victor Hale').first().click();
            await admin.press('Hold or erase');
            await admin.sees('Erasing removes');
        },
    },
};
