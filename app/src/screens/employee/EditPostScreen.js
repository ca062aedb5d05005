import { useState } from 'react';
import PostForm from '../../components/feed/compose/PostForm';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { usePostQuery } from '../../services/feed.service';

function EditPostScreen({ route: { params } }) {
    const [openedAt] = useState(Date.now);
    const query = usePostQuery(params.id, { refetchOnMountOrArgChange: true });
    // The form starts from one copy of the post, which must not be an old one from the cache.
    const isFresh = query.fulfilledTimeStamp >= openedAt;
    return (
        <Screen title={query.currentData?.isAnnouncement ? t('Edit announcement') : t('Edit post')}>
            <Loaded query={isFresh ? query : { ...query, currentData: undefined }}>
                {(post) => <PostForm post={post} />}
            </Loaded>
        </Screen>
    );
}

export default EditPostScreen;
