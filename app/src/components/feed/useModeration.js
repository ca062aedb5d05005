import { useDispatch } from 'react-redux';
import { reportReasonSchema, REPORT_REASON_MAX } from '../../../../rules/posts';
import { deleteHidden, moderate, sendReport } from '../../services/moderation.service';
import { report, toastSuccess } from '../../utils/toast';
import Text from '../common/Text';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask, confirm } from '../ui/dialogs';

const nounOf = ({ commentId }) => (commentId ? 'comment' : 'post');

/** Reporting, hiding and restoring. A `target` is `{ postId }` or `{ commentId }`. */
export function useModeration() {
    const dispatch = useDispatch();

    function askWhy(target) {
        const send =
            (close) =>
            async ({ reason }) => {
                await sendReport({ ...target, reason });
                toastSuccess('Reported to HR');
                close();
            };
        return ask(`Report this ${nounOf(target)}`, (close) => (
            <SchemaForm schema={reportReasonSchema} onSubmit={send(close)}>
                <Text color="secondary">Only HR sees your name and reason.</Text>
                <FormText name="reason" label="What is wrong?" multiline limit={REPORT_REASON_MAX} />
                <SubmitButton title="Send report" />
            </SchemaForm>
        ));
    }

    const decide = (target, verdict, done) => report(dispatch(moderate(target, verdict)), done);

    async function hide(target) {
        const question = {
            title: `Hide this ${nounOf(target)}?`,
            message: 'It leaves the feed at once and its author is told. You can restore it from Moderation.',
            action: 'Hide',
            danger: true,
        };
        if (await confirm(question)) await decide(target, 'hide', 'Hidden');
    }

    async function remove(target) {
        const question = {
            title: `Delete this ${nounOf(target)}?`,
            message: 'It goes for good, with its reports.',
            action: 'Delete',
            danger: true,
        };
        if (await confirm(question)) await report(dispatch(deleteHidden(target)), 'Deleted');
    }

    /** The rows of a menu about a post or a comment. */
    const rowsFor = (target, can) => [
        can.report && { title: 'Report', icon: 'flag', tone: 'warning', run: () => askWhy(target) },
        can.hide && { title: 'Hide', icon: 'eye-slash', tone: 'error', run: () => hide(target) },
        can.restore && { title: 'Restore', icon: 'undo', run: () => decide(target, 'restore', 'Restored') },
    ];
    return { decide, remove, rowsFor };
}
