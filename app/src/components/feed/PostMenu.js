import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { isReleased } from '../../../../rules/posts';
import { isInForce } from '../../../../rules/urgent';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { abilitiesOver, deletePost, savePost } from '../../services/feed.service';
import { useDuplicatePostMutation } from '../../services/writing.service';
import { report, toastError, toastSuccess } from '../../utils/toast';
import RoundButton from '../common/RoundButton';
import { confirm, offer } from '../ui/dialogs';
import { hasEnded } from './PostTags';
import { useModeration } from './useModeration';

const whatDeletingDoes = (post) =>
    post.isAnnouncement && isReleased(post)
        ? t(
              'It is withdrawn from its readers, with its comments. Any version that someone has confirmed is kept for the record. This cannot be undone.',
          )
        : t('Its comments and files go with it. This cannot be undone.');

/** What this person can do with a post. */
function PostMenu({ post, onDeleted }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { permissions } = useSession().employee;
    const { rowsFor } = useModeration();
    const [duplicatePost] = useDuplicatePostMutation();
    const { id, isAnnouncement, pinned } = post;

    async function remove() {
        const question = {
            title: isAnnouncement ? t('Delete this announcement?') : t('Delete this post?'),
            message: whatDeletingDoes(post),
            action: t('Delete'),
            danger: true,
        };
        if ((await confirm(question)) && (await report(dispatch(deletePost(id)), t('Deleted'))))
            onDeleted?.();
    }

    async function duplicate() {
        const copy = await duplicatePost(id).unwrap();
        toastSuccess(t('Copied to the drafts'));
        navigation.navigate('EditPost', { id: copy.id });
    }

    function open(can) {
        const isLiveNews = isAnnouncement && post.state === 'visible';
        const manages = isLiveNews && can.manage;
        const togglePin = () =>
            report(
                dispatch(savePost(id, { pinned: !pinned })),
                pinned ? t('Unpinned') : t('Pinned to the top'),
            );
        return offer(isAnnouncement ? t('This announcement') : t('This post'), [
            manages && {
                title: t('Reach'),
                hint: t('Who has seen it'),
                icon: 'chart-bar',
                run: () => navigation.navigate('Reach', { subjectType: 'post', id }),
            },
            isLiveNews &&
                post.requiresAck &&
                permissions?.includes('announce') && {
                    title: t('Tell in person'),
                    icon: 'comments',
                    run: () => navigation.navigate('InPerson', { subjectType: 'post', id }),
                },
            can.edit && { title: t('Edit'), icon: 'pen', run: () => navigation.navigate('EditPost', { id }) },
            can.manage && { title: t('Duplicate'), icon: 'copy', run: () => duplicate().catch(toastError) },
            manages &&
                !hasEnded(post) &&
                !isInForce(post) && {
                    title: pinned ? t('Unpin') : t('Pin'),
                    icon: 'thumbtack',
                    run: togglePin,
                },
            isLiveNews &&
                !manages && {
                    title: t('Ask HR about this'),
                    icon: 'question-circle',
                    run: () =>
                        navigation.navigate('NewRequest', {
                            subjectType: 'post',
                            subjectId: id,
                            title: post.title ?? undefined,
                        }),
                },
            post.reactionCount > 0 && {
                title: t('Who reacted'),
                icon: 'thumbs-up',
                run: () => navigation.navigate('Reactions', { id }),
            },
            ...rowsFor({ postId: id }, can),
            can.delete && { title: t('Delete'), icon: 'trash', tone: 'error', run: remove },
        ]);
    }
    return (
        <RoundButton
            bare
            icon="ellipsis-h"
            color="secondary"
            label={isAnnouncement ? t('Options for this announcement') : t('Options for this post')}
            onPress={() => abilitiesOver('posts', post).then(open, toastError)}
        />
    );
}

export default PostMenu;
