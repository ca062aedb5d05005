export const scenes = {
    audit: { as: 'alex', path: 'console/audit' },
    'audit-filtered': { as: 'alex', path: 'console/audit', open: (visitor) => visitor.choose('Exports') },
    mail: { as: 'alex', path: 'console/mail' },
};
