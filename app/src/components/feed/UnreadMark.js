import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import Tag from '../ui/Tag';

// An announcement counts as seen within a second of showing. The mark stays long enough to be noticed.
const LINGER_MS = 6000;

function UnreadMark({ post }) {
    const { employee } = useSession();
    const isUnread =
        post.state === 'visible' &&
        !post.seenAt &&
        post.authorId !== employee.id &&
        post.isAddressed !== false;
    const [wasUnread, setWasUnread] = useState(isUnread);
    useEffect(() => {
        const timer = setTimeout(() => setWasUnread(isUnread), isUnread ? 0 : LINGER_MS);
        return () => clearTimeout(timer);
    }, [isUnread]);
    return wasUnread && <Tag label={t('New')} tone="success" />;
}

export default UnreadMark;
