import { t, worded } from '../../i18n';

/** How each kind of unit is shown, and the list that names it in an audience. */
export const UNIT_LOOKS = worded(() => ({
    site: {
        list: 'siteIds',
        icon: 'industry',
        one: t('Site'),
        many: t('Sites'),
        any: t('Any site'),
        search: t('Search sites'),
        removed: t('A removed site'),
    },
    department: {
        list: 'deptIds',
        icon: 'sitemap',
        one: t('Department'),
        many: t('Departments'),
        any: t('Any department'),
        search: t('Search departments'),
        removed: t('A removed department'),
    },
    group: {
        list: 'groupIds',
        icon: 'user-friends',
        one: t('Group'),
        many: t('Groups'),
        any: t('Any group'),
        search: t('Search groups'),
        removed: t('A removed group'),
    },
}));
