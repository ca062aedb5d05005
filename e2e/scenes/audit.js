export const scenes = {
    audit: { as: 'alex', path: 'console/audit' },
    'audit-filtered': {
        as: 'alex',
        path: 'console/audit?topic=people&from=2020-01-01',
        open: (visitor) => visitor.press('Filter'),
    },
    mail: { as: 'alex', path: 'console/mail' },
};
