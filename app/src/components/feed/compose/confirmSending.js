import { changesBetween } from '../../../../../rules/edits';
import { isReleased } from '../../../../../rules/posts';
import { t } from '../../../i18n';
import { momentLabel } from '../../../i18n/formats';
import AudienceSummary from '../../audience/AudienceSummary';
import { confirm } from '../../ui/dialogs';

const confirmUnscheduling = (timeZone, post) =>
    confirm({
        title: t('Cancel the schedule?'),
        message: t('As a draft, it will not go out on {time}.', {
            time: momentLabel(post.publishAt, timeZone),
        }),
        action: t('Move to drafts'),
        cancel: t('Keep it scheduled'),
    });

/** Says what saving an announcement will do, and to whom, and resolves to whether to go on. */
export async function confirmSending(timeZone, { audience, publishAt, draft }, post, firstValues) {
    if (draft) return post?.state !== 'scheduled' || confirmUnscheduling(timeZone, post);
    const summary = <AudienceSummary audience={audience} permission="announce" />;
    if (post && isReleased(post)) {
        if (Object.keys(changesBetween(firstValues.audience, audience)).length === 0) return true;
        return confirm({ title: t('Change the audience?'), details: summary, action: t('Change audience') });
    }
    return confirm({
        title: publishAt ? t('Schedule this announcement?') : t('Publish this announcement?'),
        message: publishAt
            ? t('It goes out on {time}.', { time: momentLabel(publishAt, timeZone) })
            : t('It goes out now.'),
        details: summary,
        action: publishAt ? t('Schedule') : t('Publish'),
    });
}
