import { useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { findHeld, heldItems } from '../../../../rules/feedCache';
import { commentSchema } from '../../../../rules/posts';
import { useChannel } from '../../hooks/useChannel';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useAddCommentMutation, useCommentsInfiniteQuery } from '../../services/comments.service';
import { selectFeed, usePostQuery } from '../../services/feed.service';
import { isPassing } from '../../services/http.service';
import ActionButton from '../common/ActionButton';
import Text from '../common/Text';
import MessageBox from '../form/MessageBox';
import { useSeen } from '../reach/useSeen';
import Loaded from '../ui/Loaded';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import Strip from '../ui/Strip';
import CommentCard from './CommentCard';
import PostCard from './PostCard';
import { useWantedComment } from './useWantedComment';

/** The feed's copy of a post stands in for it while it loads, and offline. */
function usePost(id) {
    const query = usePostQuery(id);
    const inFeed = useSelector((state) => findHeld(selectFeed(state).data?.pages ?? [], id));
    const isRefused = query.error && !isPassing(query.error);
    return { ...query, currentData: isRefused ? undefined : (query.currentData ?? inFeed) };
}

function Thread({ post, commentId, listRef }) {
    const query = useCommentsInfiniteQuery(post.id);
    const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
    const comments = useMemo(() => heldItems(currentData?.pages ?? []).reverse(), [currentData]);
    const wanted = useWantedComment(commentId, { comments, query, listRef });
    const header = (
        <>
            <PostCard alone post={post} />
            {post.privateReplies && (
                <Strip
                    icon="lock"
                    text={t(
                        'A private reply is seen only by its writer and those who manage this announcement.',
                    )}
                />
            )}
            {post.commentCount > 0 && (
                <Text variant="subtitle" role="heading" aria-level={2}>
                    {t('{count, plural, one {# comment} other {# comments}}', { count: post.commentCount })}
                </Text>
            )}
            {hasNextPage && (
                <ActionButton
                    small
                    kind="tinted"
                    title={t('Show earlier comments')}
                    busy={isFetchingNextPage}
                    onPress={fetchNextPage}
                />
            )}
        </>
    );
    const empty = post.commentsEnabled
        ? { icon: 'comment', title: t('No comments yet') }
        : { icon: 'comment-slash', tone: 'neutral', title: t('Comments are off') };
    // Earlier comments are added above, on request, so the end of the list loads nothing.
    return (
        <PagedList
            ref={listRef}
            query={query}
            items={comments}
            header={header}
            empty={empty}
            renderItem={({ item }) => <CommentCard comment={item} isWanted={item.id === commentId} />}
            {...wanted}
            initialNumToRender={30}
            onEndReached={undefined}
            ListFooterComponent={null}
        />
    );
}

/** The screen of one post: the post, its live comments and the comment box. It opens at `commentId`, if given. */
function PostThread({ id, commentId }) {
    const query = usePost(id);
    const post = query.currentData;
    const list = useRef();
    const [addComment] = useAddCommentMutation();
    const isLive = post?.state === 'visible';
    useChannel(`post:${id}`);
    useSeen(isLive && post.isAnnouncement && post);
    const ownId = useSession().employee.id;
    // What was begun as private is sent as private, even if the setting has changed since.
    const [isPrivate, setPrivate] = useState(false);
    if (post?.privateReplies && !isPrivate) setPrivate(true);
    const answersInThreads = isPrivate && post?.can?.manage;
    async function send(comment) {
        await addComment({ postId: id, ...comment, ...(isPrivate && { employeeId: ownId }) }).unwrap();
        // The new comment must be laid out before the list can end with it.
        setTimeout(() => list.current?.scrollToEnd(), 150);
    }
    const box = (
        <MessageBox
            key={id}
            label={isPrivate ? t('Write a private reply') : t('Write a comment')}
            sendLabel={t('Send comment')}
            schema={commentSchema}
            onSend={send}
        />
    );
    return (
        <Screen
            title={post?.isAnnouncement ? t('Announcement') : t('Post [noun]')}
            footer={isLive && post.commentsEnabled && !answersInThreads && box}
        >
            <Loaded query={query}>{() => <Thread post={post} commentId={commentId} listRef={list} />}</Loaded>
        </Screen>
    );
}

export default PostThread;
