import PostThread from '../../components/feed/PostThread';

const PostScreen = ({ route }) => <PostThread id={route.params.id} commentId={route.params.comment} />;

export default PostScreen;
