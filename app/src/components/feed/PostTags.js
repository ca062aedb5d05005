import { EVERYONE } from '../../../../rules/audiences';
import { audienceListsOf } from '../../../../rules/posts';
import { useSession } from '../../hooks/useSession';
import { momentLabel } from '../../i18n/formats';
import { useAudienceLabel } from '../audience/audienceWords';
import Stack from '../common/Stack';
import Tag from '../ui/Tag';

/** A post's audience in words. Readers are told no groups or names, and lists carry only the number of names. */
function useAudienceTag(post, given) {
    const { audienceGroupIds, audienceNameCount: length, can } = post;
    const isTold = given || can?.manage || !(audienceGroupIds || length);
    const audience = given ?? {
        ...EVERYONE,
        ...audienceListsOf(post),
        employeeIds: length ? { length } : null,
    };
    const label = useAudienceLabel(isTold ? audience : EVERYONE);
    return isTold ? label : 'Chosen people';
}

/**
 * What kind of announcement this is and whom it is for. `detailed` adds when its pin ends, `amongPeers` is for a
 * list of them, and `audience` is that of one not yet saved.
 */
function PostTags({ post, audience: unsaved, detailed, amongPeers }) {
    const { state, isAnnouncement, requiresAck, pinned, pinnedUntil, publishAt } = post;
    const audience = useAudienceTag(post, unsaved);
    const { timeZone } = useSession().employee.company;
    const pinEnd = detailed && pinnedUntil ? ` until ${momentLabel(pinnedUntil, timeZone)}` : '';
    const tags = [
        state === 'hidden' && { label: 'Hidden', tone: 'error', icon: 'eye-slash' },
        state === 'draft' && { label: 'Draft', icon: 'pen' },
        state === 'scheduled' && {
            label: `Goes out ${momentLabel(publishAt, timeZone)}`,
            tone: 'info',
            icon: 'clock',
        },
        requiresAck && { label: 'Must read', tone: 'error', icon: 'exclamation-circle' },
        isAnnouncement &&
            !requiresAck &&
            !amongPeers && { label: 'Announcement', tone: 'primary', icon: 'bullhorn' },
        pinned && { label: `Pinned${pinEnd}`, tone: 'warning', icon: 'thumbtack' },
        isAnnouncement && { label: audience, icon: 'users' },
    ].filter(Boolean);
    return (
        tags.length > 0 && (
            <Stack row wrap gap="sm">
                {tags.map((tag) => (
                    <Tag key={tag.icon} {...tag} />
                ))}
            </Stack>
        )
    );
}

export default PostTags;
