import { useQueued } from '../../hooks/useQueued';
import { confirmationSlot } from '../../services/reach.service';
import { answerSlot, useUrgentNoticesQuery } from '../../services/urgent.service';

/** The urgent notices in force for this person. One whose answer still waits on the device `isPending`, and not owed. */
export function useOwnNotices() {
    const { data } = useUrgentNoticesQuery();
    const waiting = [...useQueued('rollCall'), ...useQueued('confirmation')].filter(({ error }) => !error);
    return (data?.items ?? []).map((notice) => {
        const slot = (notice.rollCall ? answerSlot : confirmationSlot)(notice.id);
        const queued = waiting.find((item) => item.slot === slot);
        return queued ? { ...notice, answer: queued.body.answer, isOwed: false, isPending: true } : notice;
    });
}
