import { commentSchema, COMMENT_TEXT_MAX } from '../../../../rules/posts';
import { useNewId } from '../../hooks/useNewId';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useAddCommentMutation } from '../../services/comments.service';
import ActionButton from '../common/ActionButton';
import Stack from '../common/Stack';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';
import Tag from '../ui/Tag';

function ReplyForm({ comment: { postId, employeeId }, close }) {
    const [addComment] = useAddCommentMutation();
    const id = useNewId();
    const send = ({ text }) => addComment({ id, postId, employeeId, text }).unwrap().then(close);
    return (
        <SchemaForm schema={commentSchema} onSubmit={send}>
            <FormText name="text" label={t('Your reply')} multiline limit={COMMENT_TEXT_MAX} />
            <SubmitButton title={t('Send')} />
        </SchemaForm>
    );
}

/** Says whose private thread a reply is in. Whoever sees another's is a manager, and can answer there. */
function PrivateMark({ comment }) {
    const isOwn = useSession().employee.id === comment.employeeId;
    const { employeeName: name, employeeId, authorId } = comment;
    const title = t('Reply to {name}', { name });
    return (
        <Stack row wrap gap="sm">
            <Tag
                icon="lock"
                label={isOwn || authorId === employeeId ? t('Private') : t('Private, to {name}', { name })}
            />
            {!isOwn && authorId === employeeId && (
                <ActionButton
                    small
                    kind="plain"
                    icon="reply"
                    title={t('Reply [verb]')}
                    label={title}
                    onPress={() => ask(title, (close) => <ReplyForm {...{ comment, close }} />)}
                />
            )}
        </Stack>
    );
}

export default PrivateMark;
