import { memo } from 'react';
import { useAudienceLabel } from '../../hooks/useAudience';
import { agoLabel } from '../../utils/dates';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Tag from '../ui/Tag';

function PostCard({ post, children }) {
    const { author, title, text, isAnnouncement, pinned, audienceDeptIds, createdAt } = post;
    const audience = useAudienceLabel(audienceDeptIds);
    const byline = [
        author.former ? 'Former employee' : author.departmentName,
        createdAt && agoLabel(createdAt),
    ];
    return (
        <Card role="article" edge={isAnnouncement ? 'primary' : undefined}>
            <Stack row>
                <Avatar person={author} />
                <Stack fill gap="none">
                    <Text variant="subtitle">{author.fullName}</Text>
                    <Text variant="caption" color="secondary">
                        {byline.filter(Boolean).join(' · ')}
                    </Text>
                </Stack>
            </Stack>
            {Boolean(title) && <Text variant="title">{title}</Text>}
            <Text variant="prose" color="label">
                {text}
            </Text>
            {isAnnouncement && (
                <Stack row wrap gap="sm">
                    <Tag label="Announcement" tone="primary" icon="bullhorn" />
                    {pinned && <Tag label="Pinned" tone="warning" icon="thumbtack" />}
                    <Tag label={audience} icon="users" />
                </Stack>
            )}
            {children}
        </Card>
    );
}

export default memo(PostCard);
