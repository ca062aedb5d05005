import { t } from '../../i18n';

/** The name of each of ROSTER_FIELDS. */
export const fieldNames = () => ({
    employeeNumber: t('Employee number'),
    fullName: t('Full name'),
    firstName: t('First name'),
    lastName: t('Last name'),
    email: t('E-mail'),
    phone: t('Phone'),
    site: t('Site'),
    department: t('Department'),
    groups: t('Groups'),
    language: t('Language'),
    status: t('Status'),
    leavingDay: t('Leaving day'),
    role: t('Role'),
});
