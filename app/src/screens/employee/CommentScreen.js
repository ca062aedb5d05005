import PostThread from '../../components/feed/PostThread';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useCommentQuery } from '../../services/comments.service';

/** Where a notice about a comment leads: the thread that the comment is in. */
function CommentScreen({ route }) {
    const query = useCommentQuery(route.params.id);
    if (query.currentData) return <PostThread id={query.currentData.postId} />;
    return (
        <Screen title="Post">
            <Loaded query={query} />
        </Screen>
    );
}

export default CommentScreen;
