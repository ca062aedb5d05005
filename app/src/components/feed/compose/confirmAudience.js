import { isReleased } from '../../../../../rules/posts';
import { counted } from '../../../../../rules/text';
import { useAudienceLabel, useAudienceSize } from '../../../hooks/useAudience';
import { momentLabel } from '../../../utils/dates';
import { confirm } from '../../ui/dialogs';

function Sentence({ deptIds, when }) {
    const label = useAudienceLabel(deptIds);
    const size = useAudienceSize(deptIds);
    const people = size === undefined ? '' : ` (${counted(size, 'person', 'people')})`;
    return `It goes to ${deptIds ? label : 'everyone in the company'}${people} ${when}.`;
}

/** Names the audience before an announcement goes to it, and resolves to whether to go on. */
export async function confirmAudience(timeZone, { audienceDeptIds, publishAt, draft }, post) {
    const isOut = Boolean(post) && isReleased(post);
    if (draft || (isOut && String(audienceDeptIds) === String(post.audienceDeptIds))) return true;
    const action = publishAt ? 'Schedule' : 'Publish';
    return confirm({
        title: isOut ? 'Change the audience?' : `${action} this announcement?`,
        message: (
            <Sentence
                deptIds={audienceDeptIds}
                when={publishAt ? `on ${momentLabel(publishAt, timeZone)}` : 'now'}
            />
        ),
        action: isOut ? 'Change audience' : action,
    });
}
