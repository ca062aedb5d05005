/** How each kind of unit is shown, and the list that names it in an audience. */
export const UNIT_LOOKS = {
    site: {
        list: 'siteIds',
        icon: 'industry',
        one: 'Site',
        many: 'Sites',
        any: 'Any site',
        search: 'Search sites',
        removed: 'A removed site',
    },
    department: {
        list: 'deptIds',
        icon: 'sitemap',
        one: 'Department',
        many: 'Departments',
        any: 'Any department',
        search: 'Search departments',
        removed: 'A removed department',
    },
    group: {
        list: 'groupIds',
        icon: 'user-friends',
        one: 'Group',
        many: 'Groups',
        any: 'Any group',
        search: 'Search groups',
        removed: 'A removed group',
    },
};
