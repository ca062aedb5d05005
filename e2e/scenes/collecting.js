export const scenes = {
    'required-documents': {
        as: 'helena',
        path: 'console/required',
        open: (hr) => hr.sees(/First-aid certificate/),
    },
    'required-ask': { as: 'helena', path: 'console/required/new' },
    'required-check': {
        as: 'helena',
        path: 'console/required?standing=waiting',
        open: (hr) =>
            hr
                .text(/First-aid certificate/)
                .first()
                .click(),
    },
    'required-send': {
        as: 'tomasz',
        path: 'notifications',
        open: (tomasz) => tomasz.text('HR asks you for a document').first().click(),
    },
};
