import { t, worded } from '../i18n';

export const ROLE_LOOKS = worded(() => ({
    employee: { label: t('Employee'), tone: 'neutral' },
    hr: { label: t('HR'), tone: 'violet' },
    admin: { label: t('Admin'), tone: 'primary' },
}));

export const RIGHT_LOOKS = worded(() => ({
    announce: {
        label: t('Announcements'),
        hint: t('Write them, and see who has read them'),
        icon: 'bullhorn',
        tone: 'primary',
    },
    documents: {
        label: t('Documents'),
        hint: t("Hand them out, and read people's files"),
        icon: 'folder-open',
        tone: 'info',
    },
    payslips: {
        label: t('Payslips'),
        hint: t("Send them, and read people's pay"),
        icon: 'money-check-alt',
        tone: 'success',
    },
    requests: { label: t('Requests'), hint: t('Answer and decide them'), icon: 'inbox', tone: 'warning' },
}));

export const tokenRightLabel = (permission) => RIGHT_LOOKS[permission]?.label ?? t('People');

/** The looks of what a person may do beyond an employee's own affairs: their role, or each of their rights. */
export const rightsOf = ({ role, grants }) =>
    role === 'employee'
        ? [...new Set(grants.map(({ permission }) => RIGHT_LOOKS[permission]))]
        : [ROLE_LOOKS[role]];

export const PERSON_STATUS_LOOKS = worded(() => ({
    active: { label: t('Active'), tone: 'success' },
    invited: { label: t('Invited'), tone: 'warning' },
    left: { label: t('Left [the company]'), tone: 'neutral' },
    deactivated: { label: t('Deactivated'), tone: 'neutral' },
}));

/** A table of looks as the options of a choice. */
export const optionsOf = (looks) => Object.entries(looks).map(([value, look]) => ({ value, ...look }));
