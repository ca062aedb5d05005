import { counted } from '../../../../rules/text';
import '../../services/announcements.service';
import '../../services/comments.service';
import '../../services/feed.service';
import '../../services/moderation.service';
import { defineScreens } from '../routeTable';

defineScreens({
    Feed: {
        path: 'feed',
        tab: { order: 1, title: 'Feed', icon: 'newspaper', subjects: ['post', 'comment'] },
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
            title: 'Announcements',
            hint: 'Drafts, schedule, pins and reach',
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
            title: 'Moderation',
            hint: 'Reported posts and comments',
            icon: 'flag',
            figure: 'openReports',
            due: (count) => `${counted(count, 'report')} to review`,
        },
        load: () => import('../../screens/admin/ModerationScreen'),
    },
});
