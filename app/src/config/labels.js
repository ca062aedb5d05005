export const ROLE_LOOKS = {
    employee: { label: 'Employee', tone: 'neutral' },
    hr: { label: 'HR', tone: 'violet' },
    admin: { label: 'Admin', tone: 'primary' },
};

export const RIGHT_LOOKS = {
    announce: {
        label: 'Announcements',
        hint: 'Write them, and see who has read them',
        icon: 'bullhorn',
        tone: 'primary',
    },
    documents: {
        label: 'Documents',
        hint: "Hand them out, and read people's files",
        icon: 'folder-open',
        tone: 'info',
    },
    payslips: {
        label: 'Payslips',
        hint: "Send them, and read people's pay",
        icon: 'money-check-alt',
        tone: 'success',
    },
    requests: { label: 'Requests', hint: 'Answer and decide them', icon: 'inbox', tone: 'warning' },
};

/** The looks of what a person may do beyond an employee's own affairs: their role, or each of their rights. */
export const rightsOf = ({ role, grants }) =>
    role === 'employee'
        ? [...new Set(grants.map(({ permission }) => RIGHT_LOOKS[permission]))]
        : [ROLE_LOOKS[role]];

export const PERSON_STATUS_LOOKS = {
    active: { label: 'Active', tone: 'success' },
    invited: { label: 'Invited', tone: 'warning' },
    deactivated: { label: 'Deactivated', tone: 'neutral' },
};

/** A table of looks as the options of a choice. */
export const optionsOf = (looks) => Object.entries(looks).map(([value, look]) => ({ value, ...look }));
