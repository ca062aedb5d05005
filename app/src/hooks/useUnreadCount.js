import { useInboxInfiniteQuery } from '../services/inbox.service';

/** How many unread notices are about these types of subject. */
export const useUnreadCount = (subjectTypes) =>
    useInboxInfiniteQuery().data?.pages[0].items.filter(
        ({ readAt, subjectType }) => !readAt && subjectTypes.includes(subjectType),
    ).length ?? 0;
