import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { mayChangePost } from '../../../../rules/posts';
import { isStaff } from '../../../../rules/roles';
import { useSession } from '../../hooks/useSession';
import { deletePost, savePost } from '../../services/feed.service';
import { report } from '../../utils/toast';
import RoundButton from '../common/RoundButton';
import { confirm, offer } from '../ui/dialogs';
import { useModeration } from './useModeration';

/** What this person can do with a post. */
function PostMenu({ post, onDeleted }) {
    const dispatch = useDispatch();
    const { navigate } = useNavigation();
    const { employee } = useSession();
    const { rowsFor } = useModeration();
    const { id, isAnnouncement, pinned } = post;
    const noun = isAnnouncement ? 'announcement' : 'post';

    async function remove() {
        const question = {
            title: `Delete this ${noun}?`,
            message: 'Its comments and files go with it. This cannot be undone.',
            action: 'Delete',
            danger: true,
        };
        if ((await confirm(question)) && (await report(dispatch(deletePost(id)), 'Deleted'))) onDeleted?.();
    }

    function open() {
        const mayChange = mayChangePost(employee, post);
        const isLiveNews = isAnnouncement && post.state === 'visible';
        const manages = isLiveNews && isStaff(employee);
        const togglePin = () =>
            report(dispatch(savePost(id, { pinned: !pinned })), pinned ? 'Unpinned' : 'Pinned to the top');
        const go = (screen, params) => () => navigate(screen, params);
        return offer(`This ${noun}`, [
            manages && {
                title: 'Reach',
                hint: 'Who has seen it',
                icon: 'chart-bar',
                run: go('Reach', { subjectType: 'post', id }),
            },
            mayChange && { title: 'Edit', icon: 'pen', run: go('EditPost', { id }) },
            manages && { title: pinned ? 'Unpin' : 'Pin', icon: 'thumbtack', run: togglePin },
            isLiveNews &&
                !manages && {
                    title: 'Ask HR about this',
                    icon: 'question-circle',
                    run: go('NewRequest', {
                        subjectType: 'post',
                        subjectId: id,
                        title: post.title ?? undefined,
                    }),
                },
            post.reactionCount > 0 && {
                title: 'Who reacted',
                icon: 'thumbs-up',
                run: go('Reactions', { id }),
            },
            ...rowsFor({ postId: id }, post),
            mayChange && { title: 'Delete', icon: 'trash', tone: 'error', run: remove },
        ]);
    }
    return (
        <RoundButton
            bare
            icon="ellipsis-h"
            color="secondary"
            label={`Options for this ${noun}`}
            onPress={open}
        />
    );
}

export default PostMenu;
