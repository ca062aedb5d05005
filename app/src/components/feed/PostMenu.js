import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { isReleased } from '../../../../rules/posts';
import { abilitiesOver, deletePost, savePost } from '../../services/feed.service';
import { report, toastError } from '../../utils/toast';
import RoundButton from '../common/RoundButton';
import { confirm, offer } from '../ui/dialogs';
import { useModeration } from './useModeration';

const GONE = 'Its comments and files go with it. This cannot be undone.';
const WITHDRAWN =
    'It is withdrawn from its readers, with its comments. Any version that someone has confirmed is kept for the record. This cannot be undone.';

/** What this person can do with a post. */
function PostMenu({ post, onDeleted }) {
    const dispatch = useDispatch();
    const { navigate } = useNavigation();
    const { rowsFor } = useModeration();
    const { id, isAnnouncement, pinned } = post;
    const noun = isAnnouncement ? 'announcement' : 'post';

    async function remove() {
        const question = {
            title: `Delete this ${noun}?`,
            message: isAnnouncement && isReleased(post) ? WITHDRAWN : GONE,
            action: 'Delete',
            danger: true,
        };
        if ((await confirm(question)) && (await report(dispatch(deletePost(id)), 'Deleted'))) onDeleted?.();
    }

    function open(can) {
        const isLiveNews = isAnnouncement && post.state === 'visible';
        const manages = isLiveNews && can.manage;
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
            can.edit && { title: 'Edit', icon: 'pen', run: go('EditPost', { id }) },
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
            ...rowsFor({ postId: id }, can),
            can.delete && { title: 'Delete', icon: 'trash', tone: 'error', run: remove },
        ]);
    }
    return (
        <RoundButton
            bare
            icon="ellipsis-h"
            color="secondary"
            label={`Options for this ${noun}`}
            onPress={() => abilitiesOver('posts', post).then(open, toastError)}
        />
    );
}

export default PostMenu;
