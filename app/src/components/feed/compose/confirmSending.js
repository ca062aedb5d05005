import { changesBetween } from '../../../../../rules/edits';
import { isReleased } from '../../../../../rules/posts';
import { momentLabel } from '../../../i18n/formats';
import AudienceSummary from '../../audience/AudienceSummary';
import { confirm } from '../../ui/dialogs';

const confirmUnscheduling = (timeZone, post) =>
    confirm({
        title: 'Cancel the schedule?',
        message: `As a draft, it will not go out on ${momentLabel(post.publishAt, timeZone)}.`,
        action: 'Move to drafts',
        cancel: 'Keep it scheduled',
    });

/** Says what saving an announcement will do, and to whom, and resolves to whether to go on. */
export async function confirmSending(timeZone, { audience, publishAt, draft }, post, firstValues) {
    if (draft) return post?.state !== 'scheduled' || confirmUnscheduling(timeZone, post);
    const summary = <AudienceSummary audience={audience} permission="announce" />;
    if (post && isReleased(post)) {
        if (Object.keys(changesBetween(firstValues.audience, audience)).length === 0) return true;
        return confirm({ title: 'Change the audience?', details: summary, action: 'Change audience' });
    }
    return confirm({
        title: publishAt ? 'Schedule this announcement?' : 'Publish this announcement?',
        message: publishAt ? `It goes out on ${momentLabel(publishAt, timeZone)}.` : 'It goes out now.',
        details: summary,
        action: publishAt ? 'Schedule' : 'Publish',
    });
}
