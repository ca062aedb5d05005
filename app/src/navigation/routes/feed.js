import { t } from '../../i18n';
import '../../services/announcements.service';
import '../../services/comments.service';
import '../../services/feed.service';
import '../../services/moderation.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Feed: {
        path: 'feed',
        tab: { order: 1, title: () => t('Feed'), icon: 'newspaper', subjects: ['post', 'comment'] },
        load: () => import('../../screens/employee/FeedScreen'),
    },
    Compose: { path: 'compose', load: () => import('../../screens/employee/ComposeScreen') },
    EditPost: { path: 'posts/:id/edit', load: () => import('../../screens/employee/EditPostScreen') },
    Post: { path: 'posts/:id', subject: 'post', load: () => import('../../screens/employee/PostScreen') },
    Reactions: { path: 'posts/:id/reactions', load: () => import('../../screens/employee/ReactionsScreen') },
    Comment: {
        path: 'comments/:id',
        subject: 'comment',
        load: () => import('../../screens/employee/CommentScreen'),
    },
    ModerationCase: {
        path: 'moderation/:id',
        subject: 'moderation',
        load: () => import('../../screens/employee/ModerationCaseScreen'),
    },
    Announcements: {
        path: 'console/announcements',
        access: 'announce',
        menu: {
            group: 'communication',
            order: 1,
            title: () => t('Announcements'),
            hint: () => t('Drafts, schedule, pins and reach'),
            icon: 'bullhorn',
        },
        load: () => import('../../screens/admin/AnnouncementsScreen'),
    },
    Moderation: {
        path: 'console/moderation',
        access: 'moderate',
        menu: {
            group: 'communication',
            order: 2,
            title: () => t('Moderation'),
            hint: () => t('Reported posts and comments'),
            icon: 'flag',
            figure: 'openReports',
            due: (count) => t('{count, plural, one {# report} other {# reports}} to review', { count }),
        },
        load: () => import('../../screens/admin/ModerationScreen'),
    },
});
