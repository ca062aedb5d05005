import { useQueued } from '../../hooks/useQueued';
import { t } from '../../i18n';
import { useAskedOfMeInfiniteQuery } from '../../services/collecting.service';
import { useRows } from '../ui/PagedList';

function hintOf({ reason, standing }, unsent) {
    if (unsent?.error) return t('It has not been sent.');
    if (reason) return t('Returned by HR. Send it again.');
    return standing === 'missing' ? t('Send it to HR') : t('Send a renewed one to HR');
}

/** The documents that the person has yet to send, as rows of "Needs your attention". */
export function useOwedDocuments() {
    const queued = useQueued('submission');
    return useRows(useAskedOfMeInfiniteQuery()).flatMap((asked) => {
        const unsent = queued.find(({ slot }) => slot === asked.id);
        if (!asked.isOwed && !unsent) return [];
        return {
            subjectType: 'documentRequest',
            subjectId: asked.id,
            title: asked.title,
            ackDueDay: asked.dueDay,
            hint: hintOf(asked, unsent),
            isPending: Boolean(unsent && !unsent.error),
        };
    });
}
