import { t } from '../../i18n';
import Avatar from '../ui/Avatar';

/** The columns that start a table of people. */
export const personColumns = () => [
    {
        title: t('Name'),
        sort: 'name',
        flex: 2,
        leading: (person, size) => <Avatar person={person} size={size} />,
        text: ({ fullName }) => fullName,
    },
    { title: t('Number'), sort: 'number', width: 100, text: ({ employeeNumber }) => employeeNumber },
    { title: t('Department'), sort: 'department', flex: 1.3, text: ({ departmentName }) => departmentName },
    { title: t('Site'), sort: 'site', flex: 1.3, text: ({ siteName }) => siteName },
];
