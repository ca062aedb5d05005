export const ROLE_LOOKS = {
    employee: { label: 'Employee', tone: 'neutral' },
    hr: { label: 'HR', tone: 'violet' },
    admin: { label: 'Admin', tone: 'primary' },
};

export const PERSON_STATUS_LOOKS = {
    active: { label: 'Active', tone: 'success' },
    invited: { label: 'Invited', tone: 'warning' },
    deactivated: { label: 'Deactivated', tone: 'neutral' },
};

/** A table of looks as the options of a choice. */
export const optionsOf = (looks) => Object.entries(looks).map(([value, look]) => ({ value, ...look }));
