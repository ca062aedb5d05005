import PostThread from '../../components/feed/PostThread';

const PostScreen = ({ route }) => <PostThread id={route.params.id} />;

export default PostScreen;
