import { useDispatch } from 'react-redux';
import { reportReasonSchema, REPORT_REASON_MAX } from '../../../../rules/posts';
import { t } from '../../i18n';
import { deleteHidden, moderate, sendReport } from '../../services/moderation.service';
import { report, toastSuccess } from '../../utils/toast';
import Text from '../common/Text';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask, confirm } from '../ui/dialogs';

/** Reporting, hiding and restoring. A `target` is `{ postId }` or `{ commentId }`. */
export function useModeration() {
    const dispatch = useDispatch();

    function askWhy(target) {
        const send =
            (close) =>
            async ({ reason }) => {
                await sendReport({ ...target, reason });
                toastSuccess(t('Reported to HR'));
                close();
            };
        return ask(target.commentId ? t('Report this comment') : t('Report this post'), (close) => (
            <SchemaForm schema={reportReasonSchema} onSubmit={send(close)}>
                <Text color="secondary">{t('Only HR sees your name and reason.')}</Text>
                <FormText name="reason" label={t('What is wrong?')} multiline limit={REPORT_REASON_MAX} />
                <SubmitButton title={t('Send report')} />
            </SchemaForm>
        ));
    }

    const decide = (target, verdict, done) => report(dispatch(moderate(target, verdict)), done);

    async function hide(target) {
        const question = {
            title: target.commentId ? t('Hide this comment?') : t('Hide this post?'),
            message: t(
                'It leaves the feed at once and its author is told. You can restore it from Moderation.',
            ),
            action: t('Hide'),
            danger: true,
        };
        if (await confirm(question)) await decide(target, 'hide', t('Hidden'));
    }

    async function remove(target) {
        const question = {
            title: target.commentId ? t('Delete this comment?') : t('Delete this post?'),
            message: t('It goes for good, with its reports.'),
            action: t('Delete'),
            danger: true,
        };
        if (await confirm(question)) await report(dispatch(deleteHidden(target)), t('Deleted'));
    }

    /** The rows of a menu about a post or a comment. */
    const rowsFor = (target, can) => [
        can.report && { title: t('Report [verb]'), icon: 'flag', tone: 'warning', run: () => askWhy(target) },
        can.hide && { title: t('Hide'), icon: 'eye-slash', tone: 'error', run: () => hide(target) },
        can.restore && {
            title: t('Restore'),
            icon: 'undo',
            run: () => decide(target, 'restore', t('Restored')),
        },
    ];
    return { decide, remove, rowsFor };
}
