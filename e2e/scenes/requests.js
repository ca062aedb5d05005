const opening = (title) => (visitor) => visitor.text(title).first().click();

export const scenes = {
    requests: { as: 'sofia', path: 'requests' },
    'requests-empty': { as: 'liam', path: 'requests' },
    'request-new': { as: 'sofia', path: 'requests/new' },
    request: { as: 'sofia', path: 'requests', open: opening('Overtime') },
    'request-queue': { as: 'helena', path: 'console/requests' },
    'request-filters': {
        as: 'helena',
        path: 'console/requests?status=approved',
        open: (hr) => hr.press('Filter'),
    },
    'request-handling': { as: 'helena', path: 'console/requests', open: opening('New home address') },
    'request-decision': {
        as: 'marcus',
        path: 'console/requests',
        async open(hr) {
            await opening('Overtime')(hr);
            await hr.press('Approve');
        },
    },
};
