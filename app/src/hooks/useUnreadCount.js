import { useSelector } from 'react-redux';
import { newestPageOf } from '../services/inbox.service';

/** How many unread notices are about these types of subject, or with none given about anything. */
export const useUnreadCount = (subjectTypes) =>
    useSelector((state) => {
        const { unreadCount = 0, unreadBySubject = {} } = newestPageOf(state) ?? {};
        return subjectTypes?.reduce((sum, type) => sum + (unreadBySubject[type] ?? 0), 0) ?? unreadCount;
    });
