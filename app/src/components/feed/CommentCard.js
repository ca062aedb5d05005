import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { COMMENT_TEXT_MAX, commentSchema } from '../../../../rules/posts';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useChangeCommentMutation, useDeleteCommentMutation } from '../../services/comments.service';
import { abilitiesOver } from '../../services/feed.service';
import { space } from '../../theme/tokens';
import { report, toastError } from '../../utils/toast';
import LinkedText from '../common/LinkedText';
import RoundButton from '../common/RoundButton';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import Card from '../ui/Card';
import { ask, confirm, offer } from '../ui/dialogs';
import Byline from './Byline';
import PrivateMark from './PrivateMark';
import { useModeration } from './useModeration';

/** `isWanted` marks the comment that a notice led to. */
function CommentCard({ comment, isWanted }) {
    const { id, postId, text } = comment;
    const [changeComment] = useChangeCommentMutation();
    const [deleteComment] = useDeleteCommentMutation();
    // A private reply is not reported or hidden, so only its writer has anything to do with it.
    const hasMenu = useSession().employee.id === comment.authorId || !comment.employeeId;
    const { rowsFor } = useModeration();

    const edit = () =>
        ask(t('Edit comment'), (close) => (
            <SchemaForm
                schema={commentSchema}
                initialValues={{ text }}
                onSubmit={(change) =>
                    changeComment({ id, ...change })
                        .unwrap()
                        .then(close)
                }
            >
                <FormText name="text" label={t('Your comment')} multiline limit={COMMENT_TEXT_MAX} />
                <SubmitButton title={t('Save')} />
            </SchemaForm>
        ));

    async function remove() {
        const question = { title: t('Delete this comment?'), action: t('Delete'), danger: true };
        if (await confirm(question)) await report(deleteComment({ id, postId }));
    }

    const openMenu = (can) =>
        offer(t('This comment'), [
            can.edit && { title: t('Edit'), icon: 'pen', run: edit },
            ...rowsFor({ commentId: id }, can),
            can.delete && { title: t('Delete'), icon: 'trash', tone: 'error', run: remove },
        ]);

    return (
        <Card role="article" edge={isWanted ? 'primary' : undefined} style={styles.card}>
            <Byline small author={comment.author} createdAt={comment.createdAt} editedAt={comment.editedAt}>
                {hasMenu && (
                    <RoundButton
                        bare
                        icon="ellipsis-h"
                        color="secondary"
                        label={t('Options for this comment')}
                        onPress={() => abilitiesOver('comments', comment).then(openMenu, toastError)}
                    />
                )}
            </Byline>
            <LinkedText variant="prose" color="label">
                {text}
            </LinkedText>
            {Boolean(comment.employeeId) && <PrivateMark comment={comment} />}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { paddingTop: space.sm, paddingBottom: space.md, gap: space.xs } });

export default memo(CommentCard);
