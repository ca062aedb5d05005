import { useEffect } from 'react';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import { useCommentQuery } from '../../services/comments.service';

/** Where a notice about a comment leads. It gives way to the comment's post, whose other notices are then read too. */
function CommentScreen({ navigation, route: { params } }) {
    const query = useCommentQuery(params.id);
    const postId = query.currentData?.postId;
    useEffect(() => {
        if (postId) navigation.replace('Post', { id: postId, comment: params.id });
    }, [navigation, postId, params.id]);
    return (
        <Screen title={t('Post [noun]')}>
            <Loaded query={{ ...query, currentData: undefined }} />
        </Screen>
    );
}

export default CommentScreen;
